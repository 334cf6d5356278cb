import { buildAnswer, buildChapter, buildMoment, generateWords, TIMESTAMP } from '../../test/builders';
import { mergeRecord } from './mergeRecord';

const LATER_TIMESTAMP = '2027-01-05T09:00:00.000Z';
const BASE_ENTITIES = {
  answer: buildAnswer({ text: 'Hull' }),
  chapter: buildChapter({ draft: 'We left.' }),
  moment: buildMoment({ answerIds: ['first'] }),
};

/** Merges two sets of changes to one entity that was last synced at version 1. */
function mergeChanges(entityType, localChanges, remoteChanges, { isFromSameDevice = false, ...localMeta } = {}) {
  const baseEntity = BASE_ENTITIES[entityType];
  const local = { entityType, entity: { ...baseEntity, ...localChanges }, baseEntity, version: 1, dirty: true };
  const remote = { entityType, entity: { ...baseEntity, ...remoteChanges }, version: 2, dirty: false };
  return mergeRecord({ ...local, ...localMeta }, remote, isFromSameDevice);
}

it.each([2, 3])('ignores remote version 2 when the local version is %d', version => {
  expect(mergeChanges('answer', {}, { text: 'York' }, { version })).toBeUndefined();
});

it('takes a record that the device lacks', () => {
  const remote = { entityType: 'answer', entity: BASE_ENTITIES.answer, version: 2, dirty: false };

  expect(mergeRecord(undefined, remote, false).record).toBe(remote);
});

it('replaces a clean record', () => {
  const { record } = mergeChanges('answer', {}, { text: 'York' }, { dirty: false });

  expect(record).toMatchObject({ entity: { text: 'York' }, version: 2, dirty: false });
});

it('keeps the local entity over one from the same device, which becomes the base', () => {
  const result = mergeChanges('answer', { text: 'Leeds, in 1962' }, { text: 'Leeds' }, { isFromSameDevice: true });

  expect(result).toMatchObject({
    record: { entity: { text: 'Leeds, in 1962' }, baseEntity: { text: 'Leeds' }, version: 2, dirty: true },
    secondAnswer: undefined,
    displacedTexts: [],
  });
});

describe('fields', () => {
  it('takes each field from the side that changed it', () => {
    const { record } = mergeChanges('chapter', { title: 'The Ferry' }, { draft: 'We left at six.', wordCount: 4 });

    expect(record.entity).toMatchObject({ title: 'The Ferry', draft: 'We left at six.', wordCount: 4 });
  });

  it('keeps the local value of a field that both changed, with the remote entity as the base', () => {
    const { record } = mergeChanges('chapter', { title: 'The Ferry' }, { title: 'The Tram' });

    expect(record).toMatchObject({ entity: { title: 'The Ferry' }, baseEntity: { title: 'The Tram' }, dirty: true });
  });

  it('compares lists by value', () => {
    const { record } = mergeChanges('moment', { answerIds: ['first'], order: 4 }, { answerIds: ['second'] });

    expect(record.entity.answerIds).toEqual(['second']);
  });

  it('marks the record clean when both made the same change', () => {
    const { record } = mergeChanges('answer', { text: 'York', updatedAt: LATER_TIMESTAMP }, { text: 'York' });

    expect(record.dirty).toBe(false);
  });

  it.each([
    [null, LATER_TIMESTAMP],
    [LATER_TIMESTAMP, null],
  ])('lets deleted win when deletedAt became %s locally and %s remotely', (localValue, remoteValue) => {
    const baseEntity = { ...BASE_ENTITIES.moment, deletedAt: TIMESTAMP };

    const { record } = mergeChanges('moment', { deletedAt: localValue }, { deletedAt: remoteValue }, { baseEntity });

    expect(record.entity.deletedAt).toBe(LATER_TIMESTAMP);
  });
});

describe('answers', () => {
  it('keeps the remote text as a second answer when both changed it', () => {
    const result = mergeChanges('answer', { text: 'Leeds' }, { text: 'York' });

    expect(result).toMatchObject({ record: { entity: { text: 'Leeds' } }, secondAnswer: { text: 'York' } });
  });

  it('counts a differing text as changed by both when there is no base', () => {
    const { secondAnswer } = mergeChanges('answer', { text: 'Leeds' }, {}, { baseEntity: undefined });

    expect(secondAnswer.text).toBe('Hull');
  });

  it('makes no second answer of a blank text', () => {
    expect(mergeChanges('answer', { text: 'Leeds' }, { text: ' ' }).secondAnswer).toBeUndefined();
  });
});

describe('drafts', () => {
  const conflictingDraft = { text: 'We left.', updatedAt: TIMESTAMP };

  it('keeps both drafts when both changed it', () => {
    const { record } = mergeChanges('chapter', { draft: 'We ran.' }, { draft: 'It snowed hard.', wordCount: 3 });

    expect(record).toMatchObject({
      entity: { draft: 'We ran.', wordCount: 2 },
      conflictingDraft: { text: 'It snowed hard.' },
    });
  });

  it('keeps a conflict when the remote change is to another field', () => {
    const { record } = mergeChanges('chapter', { draft: 'We ran.' }, { done: true }, { conflictingDraft });

    expect(record.conflictingDraft).toBe(conflictingDraft);
  });

  it('replaces a conflicting draft with a newer one, and moves the older to History', () => {
    const result = mergeChanges('chapter', { draft: 'We ran.' }, { draft: 'It snowed.' }, { conflictingDraft });

    expect(result.record.conflictingDraft.text).toBe('It snowed.');
    expect(result.displacedTexts).toEqual([{ text: 'We left.', reason: 'conflict' }]);
  });

  it('moves the conflicting draft of a deleted chapter to History', () => {
    const result = mergeChanges('chapter', { draft: 'We ran.', deletedAt: TIMESTAMP }, { draft: 'It snowed.' });

    expect(result.record.conflictingDraft).toBeUndefined();
    expect(result.displacedTexts).toEqual([{ text: 'It snowed.', reason: 'conflict' }]);
  });
});

describe('History', () => {
  it.each([
    ['Hull', 'Hull, by the docks', []],
    ['Hull', 'York', ['sync']],
    [generateWords(8), 'York', ['deletion']],
  ])('keeps "%s", replaced by "%s", for the reasons %j', (localText, remoteText, reasons) => {
    const { displacedTexts } = mergeChanges('answer', { text: localText }, { text: remoteText }, { dirty: false });

    expect(displacedTexts).toEqual(reasons.map(reason => ({ text: localText, reason })));
  });
});

describe.each([
  ['answer', 'text'],
  ['chapter', 'draft'],
])('a purged %s', (entityType, textField) => {
  const purge = { [textField]: '', deletedAt: TIMESTAMP, purgedAt: TIMESTAMP };
  const edit = { [textField]: 'It snowed.' };

  it.each([
    ['remote', purge, edit],
    ['local', edit, purge],
  ])('stays in Trash with the text of a concurrent %s edit', (_side, localChanges, remoteChanges) => {
    const { record, secondAnswer } = mergeChanges(entityType, localChanges, remoteChanges);

    expect(record.entity).toMatchObject({ ...edit, deletedAt: TIMESTAMP, purgedAt: null });
    expect(secondAnswer).toBeUndefined();
  });

  it('stays purged after a concurrent change that leaves the text alone', () => {
    expect(mergeChanges(entityType, { updatedAt: LATER_TIMESTAMP }, purge).record.entity).toMatchObject(purge);
  });

  it('gets its text back from a concurrent restore', () => {
    const baseEntity = { ...BASE_ENTITIES[entityType], deletedAt: TIMESTAMP };

    expect(mergeChanges(entityType, purge, {}, { baseEntity }).record.entity).toEqual(BASE_ENTITIES[entityType]);
  });
});
