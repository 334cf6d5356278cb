export type ParagraphStyleId =
  'Title' | 'Author' | 'WordCount' | 'Heading1' | 'BodyText' | 'FirstParagraph' | 'SceneBreak' | 'Header' | 'Footer';

interface ParagraphStyle {
  /** Word recognises its built-in styles by this name. */
  name: string;
  basedOn?: ParagraphStyleId;
  /** The style that Word gives a new paragraph after this one. */
  next?: ParagraphStyleId;
  paragraph: string;
  run?: string;
}

export const CHAPTER_LABEL_STYLE_ID = 'ChapterLabel';

const FONT = 'Times New Roman';
const CENTERED = '<w:jc w:val="center"/>';
const MUTED = '<w:color w:val="595959"/>';

// Font sizes are in half-points, distances in twentieths of a point, and `line` in 240ths of a line.
// Word requires properties in the order of the ECMA-376 schema.
const PARAGRAPH_STYLES: Record<ParagraphStyleId, ParagraphStyle> = {
  Title: {
    name: 'Title',
    paragraph: `<w:spacing w:before="3200" w:after="480"/><w:ind w:left="850" w:right="850"/>${CENTERED}`,
    run: '<w:sz w:val="56"/>',
  },
  Author: { name: 'Author', paragraph: CENTERED, run: '<w:i/><w:sz w:val="32"/>' },
  WordCount: { name: 'Word Count', paragraph: `<w:spacing w:before="960"/>${CENTERED}`, run: MUTED },
  Heading1: {
    name: 'heading 1',
    next: 'FirstParagraph',
    paragraph: `<w:keepNext/><w:pageBreakBefore/>
      <w:spacing w:before="1800" w:after="480" w:line="360" w:lineRule="auto"/>${CENTERED}<w:outlineLvl w:val="0"/>`,
    run: '<w:sz w:val="40"/>',
  },
  BodyText: { name: 'Body Text', paragraph: '<w:spacing w:line="360" w:lineRule="auto"/><w:ind w:firstLine="567"/>' },
  FirstParagraph: {
    name: 'First Paragraph',
    basedOn: 'BodyText',
    next: 'BodyText',
    paragraph: '<w:ind w:firstLine="0"/>',
  },
  SceneBreak: {
    name: 'Scene Break',
    next: 'FirstParagraph',
    paragraph: `<w:keepNext/><w:spacing w:before="240" w:after="240"/>${CENTERED}`,
  },
  Header: { name: 'header', paragraph: CENTERED, run: `${MUTED}<w:sz w:val="20"/>` },
  Footer: { name: 'footer', paragraph: CENTERED, run: `${MUTED}<w:sz w:val="20"/>` },
};

function createParagraphStyle(id: string, { name, basedOn, next, paragraph, run = '' }: ParagraphStyle): string {
  return `<w:style w:type="paragraph" w:styleId="${id}">
  <w:name w:val="${name}"/><w:basedOn w:val="${basedOn ?? 'Normal'}"/><w:next w:val="${next ?? id}"/><w:qFormat/>
  <w:pPr>${paragraph}</w:pPr><w:rPr>${run}</w:rPr>
</w:style>`;
}

/** The content of the `w:styles` element. */
export const WORD_STYLES = `<w:docDefaults>
  <w:rPrDefault>
    <w:rPr><w:rFonts w:ascii="${FONT}" w:hAnsi="${FONT}" w:cs="${FONT}"/><w:sz w:val="24"/><w:szCs w:val="24"/></w:rPr>
  </w:rPrDefault>
  <w:pPrDefault><w:pPr><w:widowControl/></w:pPr></w:pPrDefault>
</w:docDefaults>
<w:style w:type="paragraph" w:default="1" w:styleId="Normal"><w:name w:val="Normal"/><w:qFormat/></w:style>
<w:style w:type="character" w:styleId="${CHAPTER_LABEL_STYLE_ID}">
  <w:name w:val="Chapter Label"/><w:rPr><w:caps/>${MUTED}<w:spacing w:val="40"/><w:sz w:val="22"/></w:rPr>
</w:style>
${Object.entries(PARAGRAPH_STYLES)
  .map(([id, style]) => createParagraphStyle(id, style))
  .join('\n')}`;
