import type { IStylesOptions } from 'docx';

export const STYLE_IDS = {
  author: 'Author',
  wordCount: 'WordCount',
  chapterLabel: 'ChapterLabel',
  firstParagraph: 'FirstParagraph',
  bodyText: 'BodyText',
  sceneBreak: 'SceneBreak',
  header: 'Header',
  footer: 'Footer',
};

const MUTED_COLOR = '595959';
const MARGIN_TEXT_STYLE = {
  basedOn: 'Normal',
  run: { size: 20, color: MUTED_COLOR },
  paragraph: { alignment: 'center' },
} as const;

// Font sizes are in half-points, distances in twentieths of a point, and `line` in 240ths of a line.
export const WORD_STYLES: IStylesOptions = {
  default: {
    document: { run: { font: 'Times New Roman', size: 24 } },
    title: { run: { size: 56 }, paragraph: { alignment: 'center', spacing: { before: 3600, after: 480 } } },
    heading1: {
      next: STYLE_IDS.firstParagraph,
      run: { size: 40 },
      paragraph: {
        alignment: 'center',
        outlineLevel: 0,
        keepNext: true,
        spacing: { before: 1800, after: 600, line: 320 },
      },
    },
  },
  characterStyles: [
    {
      id: STYLE_IDS.chapterLabel,
      name: 'Chapter Label',
      run: { size: 22, allCaps: true, characterSpacing: 40, color: MUTED_COLOR },
    },
  ],
  paragraphStyles: [
    { id: 'Normal', name: 'Normal', quickFormat: true },
    {
      id: STYLE_IDS.author,
      name: 'Author',
      basedOn: 'Normal',
      run: { size: 32, italics: true },
      paragraph: { alignment: 'center' },
    },
    {
      id: STYLE_IDS.wordCount,
      name: 'Word Count',
      basedOn: 'Normal',
      run: { color: MUTED_COLOR },
      paragraph: { alignment: 'center', spacing: { before: 2400 } },
    },
    {
      id: STYLE_IDS.bodyText,
      name: 'Body Text',
      basedOn: 'Normal',
      quickFormat: true,
      paragraph: { indent: { firstLine: 567 }, spacing: { line: 360 } },
    },
    {
      id: STYLE_IDS.firstParagraph,
      name: 'First Paragraph',
      basedOn: STYLE_IDS.bodyText,
      next: STYLE_IDS.bodyText,
      paragraph: { indent: { firstLine: 0 } },
    },
    {
      id: STYLE_IDS.sceneBreak,
      name: 'Scene Break',
      basedOn: 'Normal',
      next: STYLE_IDS.firstParagraph,
      paragraph: { alignment: 'center', keepNext: true, spacing: { before: 240, after: 240 } },
    },
    { id: STYLE_IDS.header, name: 'header', ...MARGIN_TEXT_STYLE },
    { id: STYLE_IDS.footer, name: 'footer', ...MARGIN_TEXT_STYLE },
  ],
};
