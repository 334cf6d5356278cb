import { formatDateKey, getCurrentWeek, getHeatMap, getProgressTotals } from './progress';

const WEDNESDAY = new Date(2027, 0, 6, 12);

it.each([0, 23])('keys the hour %i by its local date', hour => {
  expect(formatDateKey(new Date(2027, 0, 6, hour, 30))).toBe('2027-01-06');
});

describe('getCurrentWeek', () => {
  const wordCountByDate = { '2027-01-03': 900, '2027-01-04': 420, '2027-01-06': 80 };

  it('lists the word counts from Monday to Sunday', () => {
    expect(getCurrentWeek(wordCountByDate, WEDNESDAY).days.map(day => day.wordCount)).toEqual([420, 0, 80, 0, 0, 0, 0]);
  });

  it('totals only the days of this week', () => {
    expect(getCurrentWeek(wordCountByDate, WEDNESDAY).wordCount).toBe(500);
  });

  it('puts a Sunday in the week that began in the previous year', () => {
    expect(getCurrentWeek({}, new Date(2027, 0, 3, 23, 59)).days[0].dateKey).toBe('2026-12-28');
  });

  it('marks today and the days after it', () => {
    expect(getCurrentWeek({}, WEDNESDAY).days.slice(1, 4)).toMatchObject([
      { isToday: false, isFuture: false },
      { isToday: true, isFuture: false },
      { isToday: false, isFuture: true },
    ]);
  });
});

describe('getHeatMap', () => {
  it('covers 112 distinct days that end with the current week', () => {
    const dateKeys = getHeatMap({}, WEDNESDAY).flatMap(week => week.days.map(day => day.dateKey));

    expect([dateKeys[0], dateKeys.at(-1), new Set(dateKeys).size]).toEqual(['2026-09-21', '2027-01-10', 112]);
  });

  it.each([
    [0, 0],
    [1, 1],
    [199, 1],
    [200, 2],
    [599, 2],
    [600, 3],
  ])('gives %i words level %i', (wordCount, expectedLevel) => {
    expect(getHeatMap({ '2026-09-21': wordCount }, WEDNESDAY)[0].days[0].level).toBe(expectedLevel);
  });
});

it('totals the words and the days with writing over all time', () => {
  const totals = getProgressTotals({ '2020-05-01': 300, '2027-01-04': 0, '2027-01-05': 45 });

  expect(totals).toEqual({ wordCount: 345, writingDayCount: 2 });
});
