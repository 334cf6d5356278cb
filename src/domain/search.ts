import { getAnswerPrompt } from './answers';
import type { EntityType, Story, StoryContent } from './entities';
import { memoizeByIdentity } from './memoize';
import { createQueryPattern, createSearchableText, findOriginalRange, type TextRange } from './searchText';
import { ELLIPSIS, getPrefix, getSuffix } from './textTokens';

interface SearchLocation {
  entityType: EntityType;
  entityId: string;
  /** The entity's title, or an answer's question. */
  entityTitle: string;
  field: 'title' | 'draft' | 'text';
}

/** One line of text around a match, to be shown in this order with `match` highlighted. */
export interface SearchExcerpt {
  before: string;
  match: string;
  after: string;
}

export interface SearchResult extends SearchLocation {
  /** The match within the entity's `field`. */
  range: TextRange;
  excerpt: SearchExcerpt;
}

export interface StorySearchResults {
  story: Story;
  /** One result per match: titles and moments first, then drafts in book order, then answers. */
  results: SearchResult[];
  /** Includes the matches beyond `maxResultsPerStory`. */
  totalCount: number;
}

interface SearchField extends SearchLocation {
  text: string;
}

const DEFAULT_MAX_RESULTS_PER_STORY = 50;
// The context before a match is short, so that the match is on the excerpt's first lines on a narrow screen.
const CONTEXT_LENGTH_BEFORE = 36;
const CONTEXT_LENGTH_AFTER = 90;
const LEADING_PUNCTUATION_PATTERN = /^[\s.,;:!?…]*/;

function createTitleField(entityType: EntityType, { id, title }: { id: string; title: string }): SearchField {
  return { entityType, entityId: id, entityTitle: title, field: 'title', text: title };
}

function listFields({ story, answers, moments, chapters }: StoryContent): SearchField[] {
  return [
    createTitleField('story', story),
    ...chapters.map(chapter => createTitleField('chapter', chapter)),
    ...moments.map(moment => createTitleField('moment', moment)),
    ...chapters.map((chapter): SearchField => ({
      ...createTitleField('chapter', chapter),
      field: 'draft',
      text: chapter.draft,
    })),
    ...answers.map((answer): SearchField => ({
      entityType: 'answer',
      entityId: answer.id,
      entityTitle: getAnswerPrompt(answer),
      field: 'text',
      text: answer.text,
    })),
  ];
}

// Folding is most of a search's work, and each keystroke of a query searches the same content again.
const getSearchIndex = memoizeByIdentity((content: StoryContent) =>
  listFields(content).map(({ text, ...location }) => ({ location, searchableText: createSearchableText(text) })),
);

function collapseWhiteSpace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function createExcerpt(text: string, { start, end }: TextRange): SearchExcerpt {
  const before = getSuffix(text.slice(0, start), CONTEXT_LENGTH_BEFORE);
  const after = getPrefix(text.slice(end), CONTEXT_LENGTH_AFTER);
  return {
    before: collapseWhiteSpace(
      before.length < start ? before.replace(LEADING_PUNCTUATION_PATTERN, ELLIPSIS) : before.trimStart(),
    ),
    match: collapseWhiteSpace(text.slice(start, end)),
    after: collapseWhiteSpace(after).trimEnd() + (end + after.length < text.length ? ELLIPSIS : ''),
  };
}

function searchStory(content: StoryContent, pattern: RegExp, maxResultCount: number): StorySearchResults {
  const results: SearchResult[] = [];
  let totalCount = 0;
  for (const { location, searchableText } of getSearchIndex(content)) {
    totalCount += searchableText.foldedText.match(pattern)?.length ?? 0;
    for (const match of searchableText.foldedText.matchAll(pattern)) {
      if (results.length >= maxResultCount) {
        break;
      }
      const range = findOriginalRange(searchableText, { start: match.index, end: match.index + match[0].length });
      results.push({ ...location, range, excerpt: createExcerpt(searchableText.text, range) });
    }
  }
  return { story: content.story, results, totalCount };
}

/**
 * Finds `query` as a phrase, ignoring case, accents, the kind of quote or dash, and the amount of white space.
 * Stories without a match are left out.
 */
export function searchStories(
  stories: StoryContent[],
  query: string,
  maxResultsPerStory = DEFAULT_MAX_RESULTS_PER_STORY,
): StorySearchResults[] {
  const pattern = createQueryPattern(query);
  if (pattern === null) {
    return [];
  }
  return stories
    .map(content => searchStory(content, pattern, maxResultsPerStory))
    .filter(({ totalCount }) => totalCount > 0);
}
