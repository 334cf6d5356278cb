import JSZip from 'jszip';
import mammoth from 'mammoth';

import { buildChapter, buildContent, buildStory } from '../../test/builders';
import { findElements, readXml } from '../../test/readXml';
import { createManuscript } from '../domain/manuscript';
import { createWordDocument } from './word';

const exportWord = content => Buffer.from(createWordDocument(createManuscript(buildContent(content))));
const readPart = async (buffer, path) => readXml(await JSZip.loadAsync(buffer), path);
const readParagraphs = async buffer => (await mammoth.extractRawText({ buffer })).value.split('\n\n').filter(Boolean);

it('opens with the title, author and word count', async () => {
  const story = buildStory({ title: 'Alder Lane', authorName: 'Rosa Okafor' });

  const paragraphs = await readParagraphs(exportWord({ story, chapters: [buildChapter({ draft: 'We left.' })] }));

  expect(paragraphs.slice(0, 3)).toEqual(['Alder Lane', 'Rosa Okafor', '2 words']);
});

it.each([
  ['We left.\nNobody waved.', ['We left.', 'Nobody waved.']],
  ['Salt & tar\f<end>', ['Salt & tar', '<end>']],
  ['Salt\u0000tar\uFFFFrope \uD83C', ['Salt tar rope \uFFFD']],
  ['1962\tLeeds &amp; 海边 🍎', ['1962\tLeeds &amp; 海边 🍎']],
])('keeps every word of %j', async (draft, expectedParagraphs) => {
  const paragraphs = await readParagraphs(exportWord({ chapters: [buildChapter({ title: 'Chapter 1', draft })] }));

  expect(paragraphs.slice(paragraphs.indexOf('Chapter 1') + 1)).toEqual(expectedParagraphs);
});

describe('with two chapters', () => {
  const chapters = [buildChapter({ title: 'Leaving' }), buildChapter({ title: 'Chapter 2' })];

  it('uses the Heading 1 style for their titles', async () => {
    const { value: html } = await mammoth.convertToHtml({ buffer: exportWord({ chapters }) });

    expect(html).toContain('<h1>Chapter 1<br />Leaving</h1><h1>Chapter 2</h1>');
  });

  it('starts each on a new page', async () => {
    const styles = await readPart(exportWord({ chapters }), 'word/styles.xml');

    const headingStyle = findElements(styles, 'w:style').find(style => style.getAttribute('w:styleId') === 'Heading1');

    expect(findElements(headingStyle, 'w:pageBreakBefore')).toHaveLength(1);
  });

  it('numbers the pages', async () => {
    const footer = await readPart(exportWord({ chapters }), 'word/footer.xml');

    expect(findElements(footer, 'w:fldSimple')[0].getAttribute('w:instr')).toBe('PAGE');
  });
});

it('keeps a title with markup and a control character as text in the properties', async () => {
  const buffer = exportWord({ story: buildStory({ title: 'Salt &\u0007<tar>' }) });

  expect(findElements(await readPart(buffer, 'docProps/core.xml'), 'dc:title')[0].textContent).toBe('Salt & <tar>');
});

it('styles a scene break and the paragraphs around it', async () => {
  const buffer = exportWord({ chapters: [buildChapter({ draft: 'One.\nTwo.\n* * *\nThree.' })] });

  const styles = findElements(await readPart(buffer, 'word/document.xml'), 'w:pStyle').map(style =>
    style.getAttribute('w:val'),
  );

  expect(styles.slice(-4)).toEqual(['FirstParagraph', 'BodyText', 'SceneBreak', 'FirstParagraph']);
});

it('declares the content type by which word processors find the main part', async () => {
  const overrides = findElements(await readPart(exportWord({}), '[Content_Types].xml'), 'Override');

  const mainPart = overrides.find(override => override.getAttribute('PartName') === '/word/document.xml');

  expect(mainPart.getAttribute('ContentType')).toBe(
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml',
  );
});
