import type { Heading, ListItem, Paragraph, RootContent } from 'mdast';
import { type Options, toMarkdown } from 'mdast-util-to-markdown';

import { getAnswerPrompt } from '../domain/answers';
import type { Answer, Moment } from '../domain/entities';
import {
  createManuscript,
  formatChapterHeading,
  joinLines,
  type Manuscript,
  type ManuscriptChapter,
  splitParagraphs,
} from '../domain/manuscript';
import type { ChapterRecord, StoryRecords } from '../domain/records';
import { getStoryContent } from '../domain/storyContent';
import { isBlank } from '../domain/text';

// Many readers extend CommonMark with ~strikethrough~.
const MARKDOWN_OPTIONS: Options = { bullet: '-', rule: '-', unsafe: [{ character: '~', inConstruct: 'phrasing' }] };

function createHeading(depth: Heading['depth'], text: string): Heading {
  return { type: 'heading', depth, children: [{ type: 'text', value: joinLines(text) }] };
}

function createParagraph(text: string): Paragraph {
  return { type: 'paragraph', children: [{ type: 'text', value: text }] };
}

function createEntry(title: string, text: string): RootContent[] {
  return [createHeading(3, title), ...splitParagraphs(text).map(createParagraph)];
}

function createAppendix(title: string, nodes: RootContent[]): RootContent[] {
  return nodes.length === 0 ? [] : [{ type: 'thematicBreak' }, createHeading(2, title), ...nodes];
}

function createBook({ title, authorName, chapters }: Manuscript): RootContent[] {
  return [
    createHeading(1, title),
    ...(authorName === null ? [] : [createParagraph(`by ${authorName}`)]),
    ...chapters.flatMap(chapter => [
      createHeading(2, formatChapterHeading(chapter)),
      ...chapter.paragraphs.map(createParagraph),
    ]),
  ];
}

function createConflictingDrafts(records: ChapterRecord[], chapters: ManuscriptChapter[]): RootContent[] {
  return chapters.flatMap(chapter => {
    const draft = records.find(record => record.entity.id === chapter.id)?.conflictingDraft;
    return draft ? createEntry(formatChapterHeading(chapter), draft.text) : [];
  });
}

function createMomentList(moments: Moment[], chapters: ManuscriptChapter[]): RootContent[] {
  const items = moments.map((moment): ListItem => {
    const chapter = chapters.find(({ id }) => id === moment.chapterId);
    const text = chapter ? `${moment.title} (${formatChapterHeading(chapter)})` : moment.title;
    return { type: 'listItem', children: [createParagraph(joinLines(text))] };
  });
  return items.length === 0 ? [] : [{ type: 'list', spread: false, children: items }];
}

function createAnswer(answer: Answer): RootContent[] {
  const prompt = getAnswerPrompt(answer);
  return createEntry(answer.subjectName ? `${prompt} (${answer.subjectName})` : prompt, answer.text);
}

/** The book, then its unresolved conflicting drafts, moments and answers. Trash is left out. */
export function createMarkdown(records: StoryRecords): string {
  const content = getStoryContent(records);
  const manuscript = createManuscript(content);
  // An open custom question is listed too, as its wording may be the writer's own.
  const answers = content.answers.filter(answer => !isBlank(answer.text) || answer.customPrompt !== null);
  const children = [
    ...createBook(manuscript),
    ...createAppendix('Drafts from another device', createConflictingDrafts(records.chapters, manuscript.chapters)),
    ...createAppendix('Key moments', createMomentList(content.moments, manuscript.chapters)),
    ...createAppendix('Answers', answers.flatMap(createAnswer)),
  ];
  return toMarkdown({ type: 'root', children }, MARKDOWN_OPTIONS);
}
