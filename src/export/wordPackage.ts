import { createArchive } from './archive';
import { WORD_STYLES } from './wordStyles';
import { escapeXml, XML_DECLARATION } from './xmlText';

/** `body`, `header` and `footer` are WordprocessingML; the other fields are plain text. */
interface WordContent {
  title: string;
  authorName: string | null;
  body: string;
  header: string;
  footer: string;
}

const PACKAGE_SCHEMAS = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIPS_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const WORD_NAMESPACE = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';
const WORD_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml';

/** The parts that the document refers to. Each name is the part's file name, type and relationship id. */
const RELATED_PARTS = ['styles', 'settings', 'header', 'footer'];

// Without this setting Word opens the file in Compatibility Mode.
const SETTINGS = `<w:compat>
<w:compatSetting w:name="compatibilityMode" w:uri="http://schemas.microsoft.com/office/word" w:val="15"/>
</w:compat>`;

function createContentTypes(): string {
  const overrides = RELATED_PARTS.map(
    name => `<Override PartName="/word/${name}.xml" ContentType="${WORD_CONTENT_TYPE}.${name}+xml"/>`,
  );
  return `${XML_DECLARATION}
<Types xmlns="${PACKAGE_SCHEMAS}/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/docProps/core.xml" ContentType="application/vnd.openxmlformats-package.core-properties+xml"/>
<Override PartName="/word/document.xml" ContentType="${WORD_CONTENT_TYPE}.document.main+xml"/>
${overrides.join('\n')}
</Types>`;
}

function createRelationships(relationships: { id: string; type: string; target: string }[]): string {
  const elements = relationships.map(
    ({ id, type, target }) => `<Relationship Id="${id}" Type="${type}" Target="${target}"/>`,
  );
  return `${XML_DECLARATION}
<Relationships xmlns="${PACKAGE_SCHEMAS}/relationships">${elements.join('')}</Relationships>`;
}

function createCoreProperties({ title, authorName }: WordContent): string {
  return `${XML_DECLARATION}
<cp:coreProperties xmlns:cp="${PACKAGE_SCHEMAS}/metadata/core-properties" xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:title>${escapeXml(title)}</dc:title>
<dc:creator>${escapeXml(authorName ?? '')}</dc:creator>
</cp:coreProperties>`;
}

function createPart(rootName: string, content: string): string {
  return `${XML_DECLARATION}
<w:${rootName} xmlns:w="${WORD_NAMESPACE}" xmlns:r="${RELATIONSHIPS_NAMESPACE}">${content}</w:${rootName}>`;
}

export function createWordPackage(content: WordContent): Uint8Array {
  return createArchive({
    '[Content_Types].xml': createContentTypes(),
    '_rels/.rels': createRelationships([
      { id: 'document', type: `${RELATIONSHIPS_NAMESPACE}/officeDocument`, target: 'word/document.xml' },
      { id: 'core', type: `${PACKAGE_SCHEMAS}/relationships/metadata/core-properties`, target: 'docProps/core.xml' },
    ]),
    'word/_rels/document.xml.rels': createRelationships(
      RELATED_PARTS.map(name => ({ id: name, type: `${RELATIONSHIPS_NAMESPACE}/${name}`, target: `${name}.xml` })),
    ),
    'word/document.xml': createPart('document', `<w:body>${content.body}</w:body>`),
    'word/styles.xml': createPart('styles', WORD_STYLES),
    'word/settings.xml': createPart('settings', SETTINGS),
    'word/header.xml': createPart('hdr', content.header),
    'word/footer.xml': createPart('ftr', content.footer),
    'docProps/core.xml': createCoreProperties(content),
  });
}
