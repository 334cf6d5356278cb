import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useSheet } from '../../context/SheetContext';
import { useStores } from '../../context/StoresContext';
import { formatNumber } from '../../domain/format';
import { weeklyGoalSchema } from '../../domain/weeklyGoal';
import { Button, SegmentedControl, TextField } from '../common';
import { Sheet } from '../sheets';

const DEFAULT_GOAL = 1_000;
const GOAL_OPTIONS = [500, DEFAULT_GOAL, 2_500, 5_000].map(goal => ({
  value: String(goal),
  label: formatNumber(goal),
}));
const formSchema = z.object({ goal: weeklyGoalSchema });

export interface WeeklyGoalSheetProps {
  currentGoal: number | null;
}

export function WeeklyGoalSheet({ currentGoal }: WeeklyGoalSheetProps): ReactElement {
  const { settings } = useStores();
  const { closeSheet } = useSheet();
  const { control, handleSubmit } = useForm({
    defaultValues: { goal: String(currentGoal ?? DEFAULT_GOAL) },
    resolver: zodResolver(formSchema),
  });
  const { field, fieldState } = useController({ control, name: 'goal' });

  function saveGoal(weeklyGoal: number | null): void {
    closeSheet();
    settings.updateRow({ weeklyGoal });
  }

  return (
    <Sheet
      title="Weekly goal"
      message="Something to aim for. Every Monday is a fresh start."
      isScrimDisabled={fieldState.isDirty}
    >
      <SegmentedControl label="Suggested goals" options={GOAL_OPTIONS} value={field.value} onChange={field.onChange} />
      <TextField
        ref={field.ref}
        label="Words a week"
        inputMode="numeric"
        selectTextOnFocus
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
      <Button label="Save goal" onPress={handleSubmit(({ goal }) => saveGoal(goal))} />
      {currentGoal !== null && (
        <Button variant="text" size="small" label="Remove goal" onPress={() => saveGoal(null)} />
      )}
    </Sheet>
  );
}
