import type { Manuscript } from '../domain/manuscript';
import { createArchive } from './archive';
import { createCoverImage } from './epubCover';
import {
  createChapterPage,
  createContentsPage,
  createCoverPage,
  createTitlePage,
  EPUB_LANGUAGE,
  EPUB_PATHS,
  getChapterPath,
  STYLESHEET,
} from './epubPages';
import { FILE_TYPES } from './formats';
import { escapeXml, XML_DECLARATION } from './xmlText';

interface Resource {
  path: string;
  mediaType: string;
  content: string;
  properties?: 'cover-image' | 'nav';
}

const XHTML_MEDIA_TYPE = 'application/xhtml+xml';
const CONTENT_DIRECTORY = 'EPUB';
const PACKAGE_PATH = `${CONTENT_DIRECTORY}/package.opf`;

const CONTAINER_DOCUMENT = `${XML_DECLARATION}
<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container" version="1.0">
<rootfiles><rootfile full-path="${PACKAGE_PATH}" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;

function createPageResource(path: string, content: string): Resource {
  return { path, mediaType: XHTML_MEDIA_TYPE, content };
}

/** The pages are in reading order. */
function createResources(manuscript: Manuscript): Resource[] {
  return [
    { path: EPUB_PATHS.stylesheet, mediaType: 'text/css', content: STYLESHEET },
    {
      path: EPUB_PATHS.coverImage,
      mediaType: 'image/svg+xml',
      content: createCoverImage(manuscript),
      properties: 'cover-image',
    },
    createPageResource(EPUB_PATHS.coverPage, createCoverPage(manuscript)),
    createPageResource(EPUB_PATHS.titlePage, createTitlePage(manuscript)),
    { ...createPageResource(EPUB_PATHS.contentsPage, createContentsPage(manuscript)), properties: 'nav' },
    ...manuscript.chapters.map(chapter => createPageResource(getChapterPath(chapter), createChapterPage(chapter))),
  ];
}

function createManifestItem({ path, mediaType, properties }: Resource): string {
  const propertiesAttribute = properties ? ` properties="${properties}"` : '';
  return `<item id="${path}" href="${path}" media-type="${mediaType}"${propertiesAttribute}/>`;
}

function createPackageDocument(
  { storyId, title, authorName }: Manuscript,
  resources: Resource[],
  exportedAt: Date,
): string {
  const pages = resources.filter(resource => resource.mediaType === XHTML_MEDIA_TYPE);
  // dcterms:modified allows no fraction of a second.
  const modifiedAt = exportedAt.toISOString().replace(/\.\d+Z$/, 'Z');
  return `${XML_DECLARATION}
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="book-id" xml:lang="${EPUB_LANGUAGE}">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="book-id">urn:uuid:${escapeXml(storyId)}</dc:identifier>
<dc:title>${escapeXml(title)}</dc:title>
${authorName === null ? '' : `<dc:creator>${escapeXml(authorName)}</dc:creator>`}
<dc:language>${EPUB_LANGUAGE}</dc:language>
<meta property="dcterms:modified">${modifiedAt}</meta>
<meta name="cover" content="${EPUB_PATHS.coverImage}"/>
</metadata>
<manifest>
${resources.map(createManifestItem).join('\n')}
</manifest>
<spine>
${pages.map(page => `<itemref idref="${page.path}"/>`).join('\n')}
</spine>
</package>`;
}

export function createEpub(manuscript: Manuscript, exportedAt: Date): Uint8Array {
  const resources = createResources(manuscript);
  return createArchive({
    // The container format requires this entry first and uncompressed.
    mimetype: FILE_TYPES.epub.mimeType,
    'META-INF/container.xml': CONTAINER_DOCUMENT,
    [PACKAGE_PATH]: createPackageDocument(manuscript, resources, exportedAt),
    ...Object.fromEntries(resources.map(({ path, content }) => [`${CONTENT_DIRECTORY}/${path}`, content])),
  });
}
