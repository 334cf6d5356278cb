import { COVER_ARTWORK } from '../constants/covers';
import type { Manuscript } from '../domain/manuscript';
import { splitCharacters } from '../domain/textTokens';
import { escapeXml, XML_DECLARATION } from './xmlText';

/** A region of the cover, in the artwork's units. */
interface TextBox {
  top: number;
  height: number;
  maxFontSize: number;
}

interface TextBlock {
  markup: string;
  bottom: number;
}

const TEXT_CENTER = 64;
const TEXT_WIDTH = 94;
const LINE_HEIGHT_EM = 1.22;
const FONT_SIZE_STEP = 0.95;
const TITLE_BOX: TextBox = { top: 18, height: 52, maxFontSize: 13 };
const AUTHOR_BOX = { height: 14, maxFontSize: 6 };
const AUTHOR_MARGIN = 6;

/** SVG does not wrap text and the reading system picks the font, so widths are generous estimates, in ems. */
function estimateWidth(text: string): number {
  return splitCharacters(text).reduce((total, character) => {
    if (/[MWmw\u2E80-\uFFFF]/.test(character)) {
      return total + 1.05;
    }
    return total + (character === character.toLowerCase() ? 0.54 : 0.76);
  }, 0);
}

function wrapText(text: string, maxWidthEm: number): string[] {
  const words = text.match(/\S+\s*/g) ?? [];
  const pieces = words.flatMap(word => (estimateWidth(word.trim()) > maxWidthEm ? splitCharacters(word) : word));
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (estimateWidth((line + piece).trim()) > maxWidthEm) {
      lines.push(line.trim());
      line = '';
    }
    line += piece;
  }
  return [...lines, line.trim()];
}

/** Sets `text` at the largest size that fits `box`. A word is split only if it is too wide at half the largest size. */
function createTextBlock(text: string, { top, height, maxFontSize }: TextBox): TextBlock {
  const longestWordWidth = Math.max(...text.split(/\s+/).map(estimateWidth));
  let fontSize = Math.min(maxFontSize, Math.max(maxFontSize / 2, Math.floor(TEXT_WIDTH / longestWordWidth)));
  while (wrapText(text, TEXT_WIDTH / fontSize).length * fontSize * LINE_HEIGHT_EM > height) {
    fontSize *= FONT_SIZE_STEP;
  }
  const lineHeight = fontSize * LINE_HEIGHT_EM;
  const elements = wrapText(text, TEXT_WIDTH / fontSize).map((line, index) => {
    const baseline = (top + fontSize + index * lineHeight).toFixed(2);
    return `<text x="${TEXT_CENTER}" y="${baseline}" font-size="${fontSize.toFixed(2)}">${escapeXml(line)}</text>`;
  });
  return { markup: elements.join('\n'), bottom: top + elements.length * lineHeight };
}

/** An SVG document of the kind's artwork with the title and author on it. */
export function createCoverImage({ title, authorName, kind }: Manuscript): string {
  const titleBlock = createTextBlock(title, TITLE_BOX);
  const authorBox = { ...AUTHOR_BOX, top: titleBlock.bottom + AUTHOR_MARGIN };
  return `${XML_DECLARATION}
<svg xmlns="http://www.w3.org/2000/svg" width="1800" height="2550" viewBox="0 0 120 170">
  <title>${escapeXml(title)}</title>
  ${COVER_ARTWORK[kind]}
  <g fill="#fff" font-family="Literata, Georgia, serif" text-anchor="middle" text-rendering="geometricPrecision">
    <g font-weight="600">${titleBlock.markup}</g>
    <g opacity=".85">${authorName === null ? '' : createTextBlock(authorName, authorBox).markup}</g>
  </g>
</svg>`;
}
