import { countWords } from './countWords';
import type { Answer } from './entities';
import { memoizeByIdentity } from './memoize';
import { isBlank } from './text';

export function getAnswerPrompt(answer: Pick<Answer, 'customPrompt' | 'questionText'>): string {
  return answer.customPrompt ?? answer.questionText ?? 'An earlier question';
}

export const countAnswerWords = memoizeByIdentity((answer: Answer): number => countWords(answer.text));

export function sumAnswerWords(answers: Answer[]): number {
  return answers.reduce((total, answer) => total + countAnswerWords(answer), 0);
}

/** An answer is blank while its question, written by the writer or accepted from the AI, is still open. */
export const getWrittenAnswers = memoizeByIdentity((answers: Answer[]): Answer[] =>
  answers.filter(answer => !isBlank(answer.text)),
);

/** The question, preceded by the name of the person it was answered about. */
export function getAnswerHeading(answer: Answer): string {
  return answer.subjectName ? `${answer.subjectName} · ${getAnswerPrompt(answer)}` : getAnswerPrompt(answer);
}
