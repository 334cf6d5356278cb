import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Caption, EmptyState, ListGroup, ListRow, Screen, ScreenBody, TabHeader } from '../components/common';
import { HeatMapCard } from '../components/progress/HeatMapCard';
import { TotalsCard } from '../components/progress/TotalsCard';
import { useToday } from '../components/progress/useToday';
import { WeekCard } from '../components/progress/WeekCard';
import { WeeklyGoalSheet } from '../components/progress/WeeklyGoalSheet';
import { useSheet } from '../context/SheetContext';
import { useStores } from '../context/StoresContext';
import { formatCount } from '../domain/format';
import { getCurrentWeek, getHeatMap, getProgressTotals } from '../domain/progress';
import { useSetting } from '../hooks/useSetting';

export function ProgressScreen(): ReactElement {
  const wordCountByDate = useStore(useStores().dailyWords.store);
  const goal = useSetting('weeklyGoal');
  const today = useToday();
  const { showSheet } = useSheet();
  const { wordCount, writingDayCount } = getProgressTotals(wordCountByDate);

  const goalRow = (
    <ListGroup>
      <ListRow
        symbol="flag-outline"
        title={goal === null ? 'Set a weekly goal' : 'Weekly goal'}
        subtitle={goal === null ? 'Only if it helps' : formatCount(goal, 'word')}
        onPress={() => showSheet(<WeeklyGoalSheet currentGoal={goal} />)}
      />
    </ListGroup>
  );

  return (
    <Screen hasTabBar>
      <TabHeader title="Progress" />
      {wordCount === 0 ? (
        <ScreenBody>
          <EmptyState
            artwork="leaf-outline"
            title="Watch your book grow"
            message="The words you write on this phone add up here. A sentence is a good start, and there’s no streak to break."
          />
          {goalRow}
        </ScreenBody>
      ) : (
        <ScreenBody>
          <WeekCard week={getCurrentWeek(wordCountByDate, today)} goal={goal} />
          <TotalsCard writingDayCount={writingDayCount} />
          <HeatMapCard weeks={getHeatMap(wordCountByDate, today)} />
          {goalRow}
          <Caption className="px-4 text-center">
            {`You’ve written ${formatCount(wordCount, 'word')} on this phone. Words you cut still count.`}
          </Caption>
        </ScreenBody>
      )}
    </Screen>
  );
}
