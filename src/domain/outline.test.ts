import { buildChapter, buildContent, buildMoment } from '../../test/builders';
import { moveItem } from './ordering';
import { buildOutlineRows, resolveDrop } from './outline';

const content = buildContent({
  chapters: [buildChapter({ id: 'leaving' })],
  moments: [buildMoment({ id: 'suitcase', chapterId: 'leaving' }), buildMoment({ id: 'coat' })],
});

it('lists each chapter with its moments, then the unassigned moments', () => {
  expect(buildOutlineRows(content, []).map(row => row.id)).toEqual(['leaving', 'suitcase', 'unassigned', 'coat']);
});

it('puts a dropped moment in the chapter above it, at that position', () => {
  const rows = moveItem(buildOutlineRows(content, []), 3, 1);

  expect(resolveDrop(rows, 'coat')).toMatchObject({ section: { id: 'leaving' }, momentIds: ['coat', 'suitcase'] });
});

it('puts a moment dropped on a collapsed chapter after its hidden moments', () => {
  const rows = moveItem(buildOutlineRows(content, ['leaving']), 2, 1);

  expect(resolveDrop(rows, 'coat')?.momentIds).toEqual(['suitcase', 'coat']);
});
