import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAppStateChange } from '../../hooks/useAppStateChange';

/** A tab stays mounted across midnight, so the date is read again on focus and on return to the foreground. */
export function useToday(): Date {
  const [today, setToday] = useState(() => new Date());
  const refreshToday = useCallback(() => setToday(new Date()), []);
  useFocusEffect(refreshToday);
  useAppStateChange(refreshToday);
  return today;
}
