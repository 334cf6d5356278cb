import { createFileName } from './fileNames';

it.each([
  ['Rosa’s café', 'Rosa’s café.md'],
  ['Mum/Dad: 1962', 'Mum Dad 1962.md'],
  ['../../notes', 'notes.md'],
  ['100% true?\n#1', '100 true 1.md'],
  ['And then...', 'And then.md'],
  ['Con', 'Con_.md'],
  ['???', 'Story.md'],
  ['Half \uD83C, whole 🍎', 'Half , whole 🍎.md'],
])('names the file of %j %j', (title, expectedName) => {
  expect(createFileName(title, 'md', [])).toBe(expectedName);
});

it.each(['海', '🍎'])('keeps the numbered name of 120 × %s under 255 bytes', character => {
  const title = character.repeat(120);

  const fileName = createFileName(title, 'docx', [createFileName(title, 'docx', [])]);

  expect(Buffer.byteLength(fileName)).toBeLessThan(255);
});

it('numbers a name that is in use, ignoring case', () => {
  expect(createFileName('Home', 'epub', ['HOME.epub', 'home (2).epub'])).toBe('Home (3).epub');
});
