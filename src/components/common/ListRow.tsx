import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '../../constants/theme';
import { AppText, Caption, type TextVariant } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { type Selection, SelectionMark } from './SelectionMark';

export interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  /** Drawn in an `IconTile` of the given `tone`. */
  symbol?: IconName | number;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron or the selection mark; null shows nothing. */
  trailing?: ReactNode;
  /** Makes the row a radio button, a checkbox or a switch. */
  selection?: Selection;
  isDisabled?: boolean;
  onPress?(): void;
}

const LAYOUT_CLASS = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  symbol,
  tone,
  leading,
  trailing,
  selection,
  isDisabled = false,
  onPress,
}: ListRowProps): ReactElement {
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="mutedForeground" />;
  const defaultTrailing = selection ? <SelectionMark {...selection} /> : chevron;
  // The subtitle is not faded, since it says why the row is disabled.
  const stateClass = isDisabled ? 'opacity-50' : 'opacity-100';
  const content = (
    <>
      {symbol === undefined ? leading : <IconTile symbol={symbol} tone={tone} />}
      <View className="flex-1">
        <AppText
          className={stateClass}
          variant={titleVariant}
          color={tone === 'danger' && !selection ? 'danger' : 'foreground'}
        >
          {title}
        </AppText>
        {subtitle !== undefined && <Caption>{subtitle}</Caption>}
      </View>
      <View className={stateClass}>{trailing === undefined ? defaultTrailing : trailing}</View>
    </>
  );

  if (!onPress) {
    return <View className={LAYOUT_CLASS}>{content}</View>;
  }
  return (
    <Pressable
      role={selection?.role ?? 'button'}
      aria-label={subtitle === undefined ? title : `${title}, ${subtitle}`}
      aria-checked={selection?.isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`active:opacity-60 ${LAYOUT_CLASS}`}
    >
      {content}
    </Pressable>
  );
}
