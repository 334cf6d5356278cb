import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount, formatNumber } from '../../domain/format';
import type { DayProgress } from '../../domain/progress';
import { Caption } from '../common';

const MAX_BAR_HEIGHT = 100;
const MIN_BAR_HEIGHT = 4;
// Seven labels share the card's width, so they keep one size and are abbreviated from five digits.
const COUNT_LABEL_STYLE = { fontSize: 12, lineHeight: 16 };
const MIN_ABBREVIATED_COUNT = 10_000;

function formatCountLabel(wordCount: number): string {
  return wordCount < MIN_ABBREVIATED_COUNT ? formatNumber(wordCount) : `${Math.round(wordCount / 1_000)}k`;
}

function describeDay({ date, wordCount, isToday, isFuture }: DayProgress): string {
  return `${isToday ? 'Today' : format(date, 'EEEE')}, ${isFuture ? 'still to come' : formatCount(wordCount, 'word')}`;
}

function getBarClass({ wordCount, isToday }: DayProgress): string {
  if (wordCount === 0) {
    return 'bg-border';
  }
  return isToday ? 'bg-primary' : 'bg-primary/45';
}

export interface WeekChartProps {
  days: DayProgress[];
}

export function WeekChart({ days }: WeekChartProps): ReactElement {
  const maxWordCount = Math.max(1, ...days.map(day => day.wordCount));
  return (
    <View className="flex-row items-end pt-1">
      {days.map(day => (
        <View
          key={day.dateKey}
          accessible
          role="img"
          aria-label={describeDay(day)}
          className="flex-1 items-center gap-1"
        >
          {day.wordCount > 0 && (
            <Caption allowFontScaling={false} numberOfLines={1} style={COUNT_LABEL_STYLE}>
              {formatCountLabel(day.wordCount)}
            </Caption>
          )}
          <View
            className={`w-3/4 max-w-12 rounded-[8px] ${getBarClass(day)}`}
            style={{ height: MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * day.wordCount) / maxWordCount }}
          />
          <Caption
            variant={day.isToday ? 'captionStrong' : 'caption'}
            color={day.isToday ? 'primary' : 'mutedForeground'}
          >
            {format(day.date, 'EEEEE')}
          </Caption>
        </View>
      ))}
    </View>
  );
}
