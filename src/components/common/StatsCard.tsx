import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../../domain/format';
import { AppText, Caption } from './AppText';
import { Card } from './Card';

export interface StatsCardProps {
  stats: { count: number; singular: string; plural: string }[];
}

export function StatsCard({ stats }: StatsCardProps): ReactElement {
  return (
    <Card className="flex-row flex-wrap justify-around gap-x-2 gap-y-4 px-2 py-4">
      {stats.map(({ count, singular, plural }) => (
        <View key={plural} accessible className="items-center">
          <AppText variant="title">{formatNumber(count)}</AppText>
          <Caption>{count === 1 ? singular : plural}</Caption>
        </View>
      ))}
    </Card>
  );
}
