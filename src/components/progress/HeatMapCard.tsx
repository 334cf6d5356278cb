import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../domain/format';
import type { DayProgress, WeekProgress } from '../../domain/progress';
import { AppText, Caption, Card, WrappingRow } from '../common';

/** Indexed by `IntensityLevel`. */
const LEVEL_CLASSES = ['bg-muted', 'bg-primary/35', 'bg-primary/60', 'bg-primary'] as const;

function describeWeek({ days, wordCount }: WeekProgress): string {
  const summary = `Week of ${format((days[0] as DayProgress).date, 'd MMMM')}, ${formatCount(wordCount, 'word')}`;
  const writingDayCount = days.filter(day => day.wordCount > 0).length;
  return writingDayCount > 0 ? `${summary} on ${formatCount(writingDayCount, 'day')}` : summary;
}

function Legend(): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center gap-1">
      <Caption className="pr-1">Fewer</Caption>
      {LEVEL_CLASSES.map(levelClass => (
        <View key={levelClass} className={`h-3 w-3 rounded-mark ${levelClass}`} />
      ))}
      <Caption className="pl-1">More</Caption>
    </View>
  );
}

export interface HeatMapCardProps {
  weeks: WeekProgress[];
}

export function HeatMapCard({ weeks }: HeatMapCardProps): ReactElement {
  const wordCount = weeks.reduce((total, week) => total + week.wordCount, 0);
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">{`The last ${weeks.length} weeks`}</AppText>
      <View className="flex-row gap-1">
        {weeks.map((week, index) => (
          <View key={index} accessible role="img" aria-label={describeWeek(week)} className="flex-1 gap-1">
            {week.days.map(({ dateKey, level, isFuture }) => (
              <View
                key={dateKey}
                className={`aspect-square rounded-mark ${isFuture ? 'bg-muted/0' : LEVEL_CLASSES[level]}`}
              />
            ))}
          </View>
        ))}
      </View>
      <WrappingRow className="justify-between">
        <Caption>{formatCount(wordCount, 'word')}</Caption>
        <Legend />
      </WrappingRow>
    </Card>
  );
}
