import { formatChapterHeading, isSceneBreak, type Manuscript, type ManuscriptChapter } from '../domain/manuscript';
import { escapeXml, XML_DECLARATION } from './xmlText';

export const EPUB_LANGUAGE = 'en';

/** Relative to the package document. */
export const EPUB_PATHS = {
  stylesheet: 'book.css',
  coverImage: 'cover.svg',
  coverPage: 'cover.xhtml',
  titlePage: 'title.xhtml',
  contentsPage: 'contents.xhtml',
};

// The body's font and colours are left to the reading system, so that its settings and night mode work.
export const STYLESHEET = `h1 { margin: 3em 0 2em; font-size: 1.6em; font-weight: normal; line-height: 1.25; text-align: center; }
h1::after { content: ""; display: block; width: 2em; margin: 0.9em auto 0; border-top: 2px solid #d97706; }
h1, p, li { overflow-wrap: break-word; }
p { margin: 0; line-height: 1.5; orphans: 2; widows: 2; -webkit-hyphens: auto; hyphens: auto; }
p + p { text-indent: 1.4em; }
.label { display: block; margin-bottom: 1em; font-size: 0.5em; letter-spacing: 0.18em; text-transform: uppercase; }
.scene-break { margin: 1em 0; text-align: center; }
.scene-break, .scene-break + p { text-indent: 0; }
.cover { text-align: center; }
.cover img { max-width: 100%; max-height: 96vh; }
.title-page h1 { margin-bottom: 1em; font-size: 2em; }
.title-page p { font-size: 1.2em; font-style: italic; text-align: center; }
nav ol { margin: 0; padding: 0; list-style: none; text-align: center; }
nav li { margin: 0.8em 0; }
nav a { color: inherit; text-decoration: none; }
`;

function createPage(title: string, body: string): string {
  return `${XML_DECLARATION}
<!DOCTYPE html>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops"
  lang="${EPUB_LANGUAGE}" xml:lang="${EPUB_LANGUAGE}">
<head>
<title>${escapeXml(title)}</title>
<link rel="stylesheet" type="text/css" href="${EPUB_PATHS.stylesheet}"/>
</head>
<body>
${body}
</body>
</html>`;
}

function createParagraph(text: string): string {
  return `<p ${isSceneBreak(text) ? 'class="scene-break"' : 'dir="auto"'}>${escapeXml(text)}</p>`;
}

function createContentsItem(path: string, text: string): string {
  return `<li><a href="${path}">${escapeXml(text)}</a></li>`;
}

export function getChapterPath(chapter: ManuscriptChapter): string {
  return `chapter-${chapter.number}.xhtml`;
}

export function createCoverPage({ title }: Manuscript): string {
  return createPage(
    'Cover',
    `<section class="cover" epub:type="cover">
<img role="doc-cover" src="${EPUB_PATHS.coverImage}" alt="Cover of ${escapeXml(title)}"/>
</section>`,
  );
}

export function createTitlePage({ title, authorName }: Manuscript): string {
  return createPage(
    title,
    `<section class="title-page" epub:type="titlepage">
<h1 dir="auto">${escapeXml(title)}</h1>
${authorName === null ? '' : createParagraph(authorName)}
</section>`,
  );
}

export function createContentsPage({ chapters }: Manuscript): string {
  return createPage(
    'Contents',
    `<nav epub:type="toc" role="doc-toc">
<h1>Contents</h1>
<ol>
${createContentsItem(EPUB_PATHS.titlePage, 'Title page')}
${chapters.map(chapter => createContentsItem(getChapterPath(chapter), formatChapterHeading(chapter))).join('\n')}
</ol>
</nav>`,
  );
}

export function createChapterPage(chapter: ManuscriptChapter): string {
  const label = chapter.label === null ? '' : `<span class="label">${chapter.label}</span> `;
  return createPage(
    formatChapterHeading(chapter),
    `<section epub:type="chapter" role="doc-chapter">
<h1>${label}${escapeXml(chapter.title)}</h1>
${chapter.paragraphs.map(createParagraph).join('\n')}
</section>`,
  );
}
