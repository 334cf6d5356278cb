// The app's fake API runs this module in the browser and in Jest, so it must import nothing.

export const AI_OUTCOMES = ['success', 'empty', 'error', 'slow'] as const;
export type AiOutcome = (typeof AI_OUTCOMES)[number];

interface Story {
  answers: { id: string; question: string; text: string }[];
  moments: { title: string; answerIds: string[]; chapterId: string | null }[];
  chapters: { id: string; title: string; answerIds: string[] }[];
}

interface SuggestedChapter {
  title: string;
  moments: { title: string; answerIds: string[] }[];
}

interface Gap {
  chapterId: string | null;
  description: string;
  question: string;
}

interface Correction {
  paragraphIndex: number;
  offset: number;
  original: string;
  replacement: string;
  reason: string;
}

const MOMENTS_PER_CHAPTER = 3;
const MAX_CHAPTER_COUNT = 4;
const MAX_QUESTION_COUNT = 4;
const MAX_PHRASE_WORDS = 10;
const MAX_PHRASE_LENGTH = 80;

const CHAPTER_TITLES = [
  'Where It Began',
  'The People Who Mattered',
  'When Things Changed',
  'Finding a Way Through',
  'What Came After',
  'Small Things Remembered',
  'The Long Way Round',
  'What Remains',
];

const CORRECTION_RULES: [pattern: RegExp, replacement: string, reason: string][] = [
  [/\b([Tt])eh\b/g, '$1he', 'Spelling'],
  [/\b([Rr])eciev(e[ds]?|ing)\b/g, '$1eceiv$2', 'Spelling'],
  [/\b([Dd])efinately\b/g, '$1efinitely', 'Spelling'],
  [/\b([Ss])eperate(d|ly)?\b/g, '$1eparate$2', 'Spelling'],
  [/\b(do|did|does|is|was|could|would)nt\b/gi, '$1n’t', 'Missing apostrophe'],
  [/\b(mother|father)s (sewing|kitchen|hands|voice)\b/gi, '$1’s $2', 'Missing apostrophe'],
  [/\b(were|was) showed\b/gi, '$1 shown', 'Verb form'],
  [/\b(ate) are (supper|dinner|tea|lunch|breakfast)\b/gi, '$1 our $2', 'Sounds alike, but a different word'],
  [/(?<![\p{L}\p{M}])i(?![\p{L}\p{M}]|\.e\.)/gu, 'I', 'Capital letter'],
  [/(?<![\p{L}\p{M}'’])(?!had |that )(\p{L}+) \1(?![\p{L}\p{M}'’])/giu, '$1', 'Repeated word'],
];

/** Returns the first clause of `text`, short enough for a title. */
function getOpeningPhrase(text: string): string {
  const clause = /^.{12,}?(?=[.,;:!?](?:\s|$)|[\n—。])/.exec(text.trim())?.[0] ?? text;
  const words = clause.trim().split(/\s+/);
  const phrase = [...words.slice(0, MAX_PHRASE_WORDS).join(' ')].slice(0, MAX_PHRASE_LENGTH).join('');
  return phrase === words.join(' ') ? phrase : `${phrase}…`;
}

function getLinkedAnswers(story: Story, chapter: Story['chapters'][number]): Story['answers'] {
  const moments = story.moments.filter(moment => moment.chapterId === chapter.id);
  const answerIds = new Set([chapter, ...moments].flatMap(owner => owner.answerIds));
  return story.answers.filter(answer => answerIds.has(answer.id) && answer.text.trim() !== '');
}

function isNewQuestion(story: Story, question: string): boolean {
  return story.answers.every(answer => answer.question !== question);
}

/** Makes a moment of each answer that is in no chapter or moment, and groups the moments in order. */
export function deriveStructure(story: Story): SuggestedChapter[] {
  const usedAnswerIds = new Set([...story.chapters, ...story.moments].flatMap(owner => owner.answerIds));
  const moments = story.answers
    .filter(answer => !usedAnswerIds.has(answer.id) && answer.text.trim() !== '')
    .map(answer => ({ title: getOpeningPhrase(answer.text), answerIds: [answer.id] }));
  const groupSize = Math.min(MOMENTS_PER_CHAPTER, Math.ceil(moments.length / 2));

  return CHAPTER_TITLES.filter(title => story.chapters.every(chapter => chapter.title !== title))
    .slice(0, MAX_CHAPTER_COUNT)
    .map((title, index) => ({ title, moments: moments.slice(index * groupSize, (index + 1) * groupSize) }))
    .filter(chapter => chapter.moments.length > 0);
}

/** Reports one gap for each of the chapters with the fewest answers, and one for the whole book. */
export function deriveGaps(story: Story): Gap[] {
  const chapterGaps = story.chapters
    .map(chapter => ({ chapter, answers: getLinkedAnswers(story, chapter) }))
    .sort((first, second) => first.answers.length - second.answers.length)
    .slice(0, MAX_CHAPTER_COUNT)
    .map(({ chapter, answers: [answer] }) => ({
      chapterId: chapter.id,
      description: answer
        ? `We hear “${getOpeningPhrase(answer.text)}”, but not what led up to it.`
        : `“${chapter.title}” has a title, but no scene for a reader to step into yet.`,
      question: answer
        ? `What was happening in the weeks before “${chapter.title}” begins?`
        : `Which single day would best show what “${chapter.title}” is about?`,
    }));
  const bookGap = {
    chapterId: null,
    description: 'A reader learns what happened, but not yet what it changed.',
    question: 'What is different by the end that nobody could have guessed at the start?',
  };
  return [...chapterGaps, bookGap].filter(gap => isNewQuestion(story, gap.question));
}

export function deriveQuestions(story: Story & { chapterId: string }): string[] {
  const chapter = story.chapters.find(({ id }) => id === story.chapterId);
  if (!chapter) {
    return [];
  }
  const [firstPhrase, secondPhrase] = getLinkedAnswers(story, chapter).map(answer => getOpeningPhrase(answer.text));
  return [
    ...(firstPhrase ? [`You wrote “${firstPhrase}”. What happened next?`] : []),
    ...(secondPhrase ? [`You wrote “${secondPhrase}”. Who else would remember that?`] : []),
    `Which sounds and smells belong to “${chapter.title}”?`,
    `What was said in “${chapter.title}” that still matters?`,
    `Who would tell “${chapter.title}” differently, and how?`,
    `What had changed by the end of “${chapter.title}”?`,
  ]
    .filter(question => isNewQuestion(story, question))
    .slice(0, MAX_QUESTION_COUNT);
}

/** Lists non-overlapping corrections in reading order. */
export function deriveCorrections(text: string): Correction[] {
  return text.split('\n').flatMap((paragraph, paragraphIndex) => {
    const corrections = CORRECTION_RULES.flatMap(([pattern, replacement, reason]) =>
      [...paragraph.matchAll(pattern)].map(match => ({
        paragraphIndex,
        offset: match.index,
        original: match[0],
        replacement: match[0].replace(pattern, replacement),
        reason,
      })),
    ).sort((first, second) => first.offset - second.offset);

    let previousEnd = 0;
    return corrections.filter(({ offset, original }) => {
      if (offset < previousEnd) {
        return false;
      }
      previousEnd = offset + original.length;
      return true;
    });
  });
}
