import { selectVersionsToPrune, type VersionReason } from './history';

const NOW = Date.parse('2027-03-15T12:00Z');

function listPrunedTimes(times: string[], reason: VersionReason = 'routine') {
  const versions = times.map(time => ({ createdAt: Date.parse(time), reason }));
  return selectVersionsToPrune(versions, NOW).map(version => times[versions.indexOf(version)]);
}

it('keeps every version of the last day', () => {
  expect(listPrunedTimes(['2027-03-15T11:00Z', '2027-03-15T10:00Z', '2027-03-14T13:00Z'])).toEqual([]);
});

it('keeps the newest version of each day for 30 days', () => {
  expect(listPrunedTimes(['2027-03-02T18:00Z', '2027-03-02T09:00Z', '2027-03-01T09:00Z'])).toEqual([
    '2027-03-02T09:00Z',
  ]);
});

it('keeps the newest version of each earlier week', () => {
  expect(listPrunedTimes(['2027-01-12T09:00Z', '2027-01-11T09:00Z', '2027-01-04T09:00Z'])).toEqual([
    '2027-01-11T09:00Z',
  ]);
});

it.each(['conflict', 'deletion'] as const)('never prunes a %s version', reason => {
  expect(listPrunedTimes(['2026-01-01T10:00Z', '2026-01-01T09:00Z'], reason)).toEqual([]);
});
