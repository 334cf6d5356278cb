import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount, formatNumber } from '../../domain/format';
import type { WeekProgress } from '../../domain/progress';
import { AppText, Badge, Caption, Card, ProgressBar, WrappingRow } from '../common';
import { WeekChart } from './WeekChart';

export interface WeekCardProps {
  week: WeekProgress;
  goal: number | null;
}

export function WeekCard({ week: { days, wordCount }, goal }: WeekCardProps): ReactElement {
  const isGoalMet = goal !== null && wordCount >= goal;
  const isGoalOpen = goal !== null && wordCount < goal;
  return (
    <Card>
      <WrappingRow className="justify-between">
        <View accessible className="max-w-full">
          <Caption>This week</Caption>
          <AppText variant="title">{wordCount > 0 ? formatCount(wordCount, 'word') : 'A fresh page'}</AppText>
        </View>
        {isGoalMet && <Badge tone="success" icon="checkmark" label={`Goal of ${formatNumber(goal)} met`} />}
        {isGoalOpen && <Badge label={`${formatNumber(goal - wordCount)} to your goal`} />}
      </WrappingRow>
      {isGoalOpen && <ProgressBar label="Progress towards your weekly goal" value={wordCount} total={goal} />}
      <WeekChart days={days} />
    </Card>
  );
}
