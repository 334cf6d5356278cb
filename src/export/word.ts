import {
  Document,
  Footer,
  Header,
  HeadingLevel,
  type ISectionOptions,
  Packer,
  PageNumber,
  Paragraph,
  Tab,
  TextRun,
} from 'docx';

import { formatCount } from '../domain/format';
import { isSceneBreak, type Manuscript, type ManuscriptChapter } from '../domain/manuscript';
import { STYLE_IDS, WORD_STYLES } from './wordStyles';
import { replaceInvalidXmlCharacters } from './xmlText';

function createRuns(text: string): TextRun[] {
  return replaceInvalidXmlCharacters(text)
    .split(/(\t)/)
    .map(part => new TextRun(part === '\t' ? { children: [new Tab()] } : { text: part }));
}

function createParagraph(text: string, style: string): Paragraph {
  return new Paragraph({ style, widowControl: true, children: createRuns(text) });
}

function getParagraphStyle(paragraph: string, previousParagraph: string | undefined): string {
  if (isSceneBreak(paragraph)) {
    return STYLE_IDS.sceneBreak;
  }
  const startsScene = previousParagraph === undefined || isSceneBreak(previousParagraph);
  return startsScene ? STYLE_IDS.firstParagraph : STYLE_IDS.bodyText;
}

function createChapter({ label, title, paragraphs }: ManuscriptChapter): Paragraph[] {
  const labelRuns =
    label === null ? [] : [new TextRun({ text: label, style: STYLE_IDS.chapterLabel }), new TextRun({ break: 1 })];
  return [
    new Paragraph({
      heading: HeadingLevel.HEADING_1,
      pageBreakBefore: true,
      children: [...labelRuns, ...createRuns(title)],
    }),
    ...paragraphs.map((text, index) => createParagraph(text, getParagraphStyle(text, paragraphs[index - 1]))),
  ];
}

function createTitleSection({ title, authorName, wordCount }: Manuscript): ISectionOptions {
  return {
    children: [
      new Paragraph({ heading: HeadingLevel.TITLE, children: createRuns(title) }),
      ...(authorName === null ? [] : [createParagraph(authorName, STYLE_IDS.author)]),
      createParagraph(formatCount(wordCount, 'word'), STYLE_IDS.wordCount),
    ],
  };
}

function createBodySection({ title, authorName, chapters }: Manuscript): ISectionOptions {
  const headerText = authorName === null ? title : `${authorName} · ${title}`;
  const pageNumber = new TextRun({ children: [PageNumber.CURRENT] });
  return {
    properties: { page: { pageNumbers: { start: 1 } } },
    headers: { default: new Header({ children: [createParagraph(headerText, STYLE_IDS.header)] }) },
    footers: {
      default: new Footer({ children: [new Paragraph({ style: STYLE_IDS.footer, children: [pageNumber] })] }),
    },
    children: chapters.flatMap(createChapter),
  };
}

export async function createWordDocument(manuscript: Manuscript): Promise<Uint8Array> {
  const creator = replaceInvalidXmlCharacters(manuscript.authorName ?? 'Quillstep');
  const bodySections = manuscript.chapters.length === 0 ? [] : [createBodySection(manuscript)];
  const wordDocument = new Document({
    title: replaceInvalidXmlCharacters(manuscript.title),
    creator,
    lastModifiedBy: creator,
    styles: WORD_STYLES,
    sections: [createTitleSection(manuscript), ...bodySections],
  });
  return new Uint8Array(await Packer.toArrayBuffer(wordDocument));
}
