import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { useSheet } from '../../context/SheetContext';
import { useStores } from '../../context/StoresContext';
import { useProseClass } from '../../hooks/useProseClass';
import { useSetting } from '../../hooks/useSetting';
import { PROSE_SIZES, type ProseSize } from '../../store/preferenceStores';
import { Button, SegmentedControl } from '../common';
import { Sheet } from '../sheets';

export const PROSE_SIZE_LABELS: Record<ProseSize, string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
  extraLarge: 'Largest',
};

const SIZE_OPTIONS = PROSE_SIZES.map(value => ({ value, label: PROSE_SIZE_LABELS[value] }));

export function TextSizeSheet(): ReactElement {
  const { settings } = useStores();
  const { closeSheet } = useSheet();
  const currentSize = useSetting('proseSize');
  const proseClass = useProseClass();
  return (
    <Sheet title="Text size" message="For your own words, as you write and read them.">
      <View className="min-h-40 justify-center rounded-card bg-background p-4">
        <Text maxFontSizeMultiplier={2} className={proseClass}>
          The kettle was always on, and the door was never locked.
        </Text>
      </View>
      <SegmentedControl
        label="Text size"
        options={SIZE_OPTIONS}
        value={currentSize}
        onChange={proseSize => settings.updateRow({ proseSize })}
      />
      <Button label="Done" onPress={closeSheet} />
    </Sheet>
  );
}
