import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  size?: number;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, size = 24, color }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full active:bg-muted"
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}

export interface MenuButtonProps {
  /** The title of the item that the menu acts on. */
  subject: string;
  onPress(): void;
}

export function MenuButton({ subject, onPress }: MenuButtonProps): ReactElement {
  const label = `Options for ${subject}`;
  return <IconButton icon="ellipsis-horizontal" size={20} color="mutedForeground" label={label} onPress={onPress} />;
}
