import { posix } from 'node:path';

import JSZip from 'jszip';

import { buildChapter, buildContent, buildStory, TIMESTAMP } from '../../test/builders';
import { findElements, readXml } from '../../test/readXml';
import { createManuscript } from '../domain/manuscript';
import { createEpub } from './epub';

const exportEpub = content => createEpub(createManuscript(buildContent(content)), new Date(TIMESTAMP));
const findTexts = (xml, tagName) => findElements(xml, tagName).map(element => element.textContent);

/** Follows the container, manifest and spine, as a reading system does. */
async function readEpub(bytes) {
  const archive = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const container = await readXml(archive, 'META-INF/container.xml');
  const packagePath = findElements(container, 'rootfile')[0].getAttribute('full-path');
  const packageDocument = await readXml(archive, packagePath);
  const readTarget = element => readXml(archive, posix.join(posix.dirname(packagePath), element.getAttribute('href')));
  const readItem = (attribute, value) =>
    readTarget(findElements(packageDocument, 'item').find(item => item.getAttribute(attribute) === value));
  const pages = await Promise.all(
    findElements(packageDocument, 'itemref').map(itemref => readItem('id', itemref.getAttribute('idref'))),
  );
  return {
    packageDocument,
    pages,
    readTarget,
    contents: await readItem('properties', 'nav'),
    cover: await readItem('properties', 'cover-image'),
  };
}

it('starts with the uncompressed media type', () => {
  expect(Buffer.from(exportEpub({})).toString('latin1', 30, 58)).toBe('mimetypeapplication/epub+zip');
});

it('orders the pages as cover, title page, contents and chapters', async () => {
  const { pages } = await readEpub(exportEpub({ chapters: [buildChapter({ title: 'Leaving' })] }));

  expect(pages.flatMap(page => findTexts(page, 'title'))).toEqual([
    'Cover',
    'Alder Lane',
    'Contents',
    'Chapter 1: Leaving',
  ]);
});

it('links each chapter from the contents', async () => {
  const chapters = [buildChapter({ title: 'Leaving' }), buildChapter({ title: 'Salt & <tar>' })];
  const { contents, readTarget } = await readEpub(exportEpub({ chapters }));

  const linkedPages = await Promise.all(findElements(contents, 'a').map(readTarget));

  expect(linkedPages.flatMap(page => findTexts(page, 'h1'))).toEqual([
    'Alder Lane',
    'Chapter 1 Leaving',
    'Chapter 2 Salt & <tar>',
  ]);
});

it.each([
  ['We left.\nNobody waved.', ['We left.', 'Nobody waved.']],
  ['Salt & tar\f<end>', ['Salt & tar', '<end>']],
  ['Salt\u0000tar ]]> &amp; 海边 🍎', ['Salt tar ]]> &amp; 海边 🍎']],
])('keeps every word of %j', async (draft, expectedParagraphs) => {
  const { pages } = await readEpub(exportEpub({ chapters: [buildChapter({ draft })] }));

  expect(findTexts(pages.at(-1), 'p')).toEqual(expectedParagraphs);
});

it.each([
  ['Rosa & "Tom"', ['Rosa & "Tom"']],
  [null, []],
])('lists the author name %j as the creators %j', async (authorName, expectedCreators) => {
  const { packageDocument } = await readEpub(exportEpub({ story: buildStory({ authorName }) }));

  expect(findTexts(packageDocument, 'dc:creator')).toEqual(expectedCreators);
});

describe('the cover', () => {
  it('wraps the title between words, above the author', async () => {
    const story = buildStory({ title: 'The House on Alder Lane', authorName: 'Rosa & Tom' });

    const { cover } = await readEpub(exportEpub({ story }));

    expect(findTexts(cover, 'text')).toEqual(['The House on', 'Alder Lane', 'Rosa & Tom']);
  });

  it('fits a title of 120 characters without spaces in the upper half', async () => {
    const { cover } = await readEpub(exportEpub({ story: buildStory({ title: '海'.repeat(120) }) }));

    const upperLines = findElements(cover, 'text').filter(line => Number(line.getAttribute('y')) < 85);

    expect(upperLines.map(line => line.textContent).join('')).toBe('海'.repeat(120));
  });
});
