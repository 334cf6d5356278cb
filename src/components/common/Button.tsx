import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type ButtonVariant = 'primary' | 'tonal' | 'neutral' | 'text' | 'danger';

const VARIANTS: Record<ButtonVariant, { backgroundClass: string; color: ColorName }> = {
  primary: { backgroundClass: 'bg-primary', color: 'onPrimary' },
  tonal: { backgroundClass: 'bg-primaryContainer', color: 'primary' },
  neutral: { backgroundClass: 'bg-muted', color: 'foreground' },
  text: { backgroundClass: 'bg-surface/0', color: 'primary' },
  danger: { backgroundClass: 'bg-danger', color: 'onPrimary' },
};

const SIZE_CLASSES = { medium: 'min-h-13 px-4', small: 'min-h-11 px-3' };

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** For a `label` that is ambiguous out of context. */
  accessibilityLabel?: string;
  /** Layout classes only, such as `grow`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { backgroundClass, color } = VARIANTS[variant];
  const colors = useColors();
  const stateClass = isDisabled ? 'opacity-50' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-button py-2 active:opacity-70 ${SIZE_CLASSES[size]} ${backgroundClass} ${stateClass} ${className}`}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <AppText variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Pressable>
  );
}
