import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subWeeks } from 'date-fns/subWeeks';

/** Words added per local date, keyed by `formatDateKey`. */
export type WordCountByDate = Record<string, number>;

/** 0 is a day without writing. */
export type IntensityLevel = 0 | 1 | 2 | 3;

export interface DayProgress {
  /** Local midnight. */
  date: Date;
  dateKey: string;
  wordCount: number;
  level: IntensityLevel;
  isToday: boolean;
  isFuture: boolean;
}

export interface WeekProgress {
  /** Monday to Sunday. */
  days: DayProgress[];
  wordCount: number;
}

export interface ProgressTotals {
  wordCount: number;
  writingDayCount: number;
}

const DAYS_PER_WEEK = 7;
const HEAT_MAP_WEEK_COUNT = 16;
const MIN_LEVEL_2_WORD_COUNT = 200;
const MIN_LEVEL_3_WORD_COUNT = 600;

export function formatDateKey(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

function getIntensityLevel(wordCount: number): IntensityLevel {
  if (wordCount >= MIN_LEVEL_3_WORD_COUNT) {
    return 3;
  }
  if (wordCount >= MIN_LEVEL_2_WORD_COUNT) {
    return 2;
  }
  return wordCount > 0 ? 1 : 0;
}

function getWeek(wordCountByDate: WordCountByDate, monday: Date, today: Date): WeekProgress {
  const todayKey = formatDateKey(today);
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index): DayProgress => {
    const date = addDays(monday, index);
    const dateKey = formatDateKey(date);
    const wordCount = wordCountByDate[dateKey] ?? 0;
    const level = getIntensityLevel(wordCount);
    return { date, dateKey, wordCount, level, isToday: dateKey === todayKey, isFuture: dateKey > todayKey };
  });
  return { days, wordCount: days.reduce((total, day) => total + day.wordCount, 0) };
}

export function getCurrentWeek(wordCountByDate: WordCountByDate, today: Date): WeekProgress {
  return getWeek(wordCountByDate, startOfISOWeek(today), today);
}

/** The last 16 weeks, oldest first, ending with the current week. */
export function getHeatMap(wordCountByDate: WordCountByDate, today: Date): WeekProgress[] {
  return Array.from({ length: HEAT_MAP_WEEK_COUNT }, (_, index) =>
    getWeek(wordCountByDate, subWeeks(startOfISOWeek(today), HEAT_MAP_WEEK_COUNT - 1 - index), today),
  );
}

export function getProgressTotals(wordCountByDate: WordCountByDate): ProgressTotals {
  const wordCounts = Object.values(wordCountByDate).filter(wordCount => wordCount > 0);
  return { wordCount: wordCounts.reduce((total, count) => total + count, 0), writingDayCount: wordCounts.length };
}
