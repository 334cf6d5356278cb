import { formatCount } from '../domain/format';
import { isSceneBreak, type Manuscript, type ManuscriptChapter } from '../domain/manuscript';
import { createWordPackage } from './wordPackage';
import { CHAPTER_LABEL_STYLE_ID, type ParagraphStyleId } from './wordStyles';
import { escapeXml } from './xmlText';

// A4 with one-inch margins, in twentieths of a point.
const PAGE_LAYOUT = `<w:pgSz w:w="11906" w:h="16838"/>
<w:pgMar w:top="1440" w:right="1440" w:bottom="1440" w:left="1440" w:header="708" w:footer="708" w:gutter="0"/>`;
const TITLE_SECTION = `<w:sectPr>${PAGE_LAYOUT}</w:sectPr>`;
const CHAPTERS_SECTION = `<w:sectPr>
<w:headerReference w:type="default" r:id="header"/><w:footerReference w:type="default" r:id="footer"/>
${PAGE_LAYOUT}<w:pgNumType w:start="1"/>
</w:sectPr>`;
const PAGE_NUMBER_FIELD = '<w:fldSimple w:instr="PAGE"><w:r><w:t>1</w:t></w:r></w:fldSimple>';

function createRun(text: string): string {
  const textElements = text.split('\t').map(part => `<w:t xml:space="preserve">${escapeXml(part)}</w:t>`);
  return `<w:r>${textElements.join('<w:tab/>')}</w:r>`;
}

function createLabelRun(label: string): string {
  return `<w:r><w:rPr><w:rStyle w:val="${CHAPTER_LABEL_STYLE_ID}"/></w:rPr><w:t>${label}</w:t><w:br/></w:r>`;
}

function createParagraph(styleId: ParagraphStyleId, runs: string, sectionProperties = ''): string {
  return `<w:p><w:pPr><w:pStyle w:val="${styleId}"/>${sectionProperties}</w:pPr>${runs}</w:p>`;
}

function getParagraphStyle(paragraph: string, previousParagraph: string | undefined): ParagraphStyleId {
  if (isSceneBreak(paragraph)) {
    return 'SceneBreak';
  }
  return previousParagraph === undefined || isSceneBreak(previousParagraph) ? 'FirstParagraph' : 'BodyText';
}

function createChapter({ label, title, paragraphs }: ManuscriptChapter): string[] {
  return [
    createParagraph('Heading1', (label === null ? '' : createLabelRun(label)) + createRun(title)),
    ...paragraphs.map((text, index) =>
      createParagraph(getParagraphStyle(text, paragraphs[index - 1]), createRun(text)),
    ),
  ];
}

function createBody({ title, authorName, wordCount, chapters }: Manuscript): string {
  const hasChapters = chapters.length > 0;
  // A section's properties go in its last paragraph, except those of the last section, which end the body.
  return [
    createParagraph('Title', createRun(title)),
    authorName === null ? '' : createParagraph('Author', createRun(authorName)),
    createParagraph('WordCount', createRun(formatCount(wordCount, 'word')), hasChapters ? TITLE_SECTION : ''),
    ...chapters.flatMap(createChapter),
    hasChapters ? CHAPTERS_SECTION : TITLE_SECTION,
  ].join('\n');
}

export function createWordDocument(manuscript: Manuscript): Uint8Array {
  const { title, authorName } = manuscript;
  return createWordPackage({
    title,
    authorName,
    body: createBody(manuscript),
    header: createParagraph('Header', createRun(authorName === null ? title : `${authorName} · ${title}`)),
    footer: createParagraph('Footer', PAGE_NUMBER_FIELD),
  });
}
