import { BUNDLED_QUESTIONS } from '../questions/bank';
import { createQuestionBank, type QuestionBank } from '../questions/questionBank';

const BUNDLED_BANK = createQuestionBank(BUNDLED_QUESTIONS);

export function useQuestionBank(): QuestionBank {
  return BUNDLED_BANK;
}
