import { createExcerpter } from './excerpts';
import type { ModelStory } from './languageModel';
import type { StoryRequest } from './schemas';

/** Short aliases cost fewer tokens than UUIDs, and a model copies them more reliably. */
interface AliasMap {
  getAlias: (id: string) => string;
  /** Drops ids that are not in the story. */
  getAliases: (ids: string[]) => string[];
  /** Drops unknown and repeated aliases. */
  getIds: (aliases: string[]) => string[];
}

interface PreparedStory {
  input: ModelStory;
  wasExcerpted: boolean;
  answerAliases: AliasMap;
  chapterAliases: AliasMap;
}

function createAliasMap(prefix: string, entities: { id: string }[]): AliasMap {
  const numberById = new Map(entities.map(({ id }, index) => [id, index + 1]));
  const getAlias = (id: string): string => `${prefix}${numberById.get(id)}`;
  const idByAlias = new Map(entities.map(({ id }) => [getAlias(id), id]));
  return {
    getAlias,
    getAliases: ids => [...new Set(ids)].filter(id => numberById.has(id)).map(getAlias),
    getIds: aliases => [...new Set(aliases)].flatMap(alias => idByAlias.get(alias) ?? []),
  };
}

/** Reduces `request` to the story's text, within the input limits and without any real id. */
export function prepareStory(request: StoryRequest): PreparedStory {
  const { moments, chapters } = request;
  const answers = request.answers.filter(answer => answer.text.trim() !== '');
  const answerAliases = createAliasMap('a', answers);
  const chapterAliases = createAliasMap('c', chapters);
  const { wasExcerpted, excerptText } = createExcerpter([
    ...answers.flatMap(answer => [answer.question, answer.text]),
    ...moments.map(moment => moment.title),
    ...chapters.flatMap(chapter => [chapter.title, chapter.draft ?? '']),
  ]);

  const input: ModelStory = {
    answers: answers.map(answer => ({
      id: answerAliases.getAlias(answer.id),
      question: excerptText(answer.question),
      text: excerptText(answer.text),
    })),
    moments: moments.map(moment => ({
      title: excerptText(moment.title),
      answerIds: answerAliases.getAliases(moment.answerIds),
      chapterId: moment.chapterId && (chapterAliases.getAliases([moment.chapterId])[0] ?? null),
    })),
    chapters: chapters.map(chapter => ({
      id: chapterAliases.getAlias(chapter.id),
      title: excerptText(chapter.title),
      answerIds: answerAliases.getAliases(chapter.answerIds),
      draft: excerptText(chapter.draft ?? ''),
    })),
  };
  return { input, wasExcerpted, answerAliases, chapterAliases };
}
