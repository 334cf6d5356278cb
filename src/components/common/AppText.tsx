import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

const VARIANT_CLASSES = {
  display: 'font-serif-semibold text-display',
  title: 'font-serif-semibold text-title',
  heading: 'font-serif-semibold text-heading',
  excerpt: 'font-serif text-excerpt',
  body: 'font-sans text-body',
  bodyStrong: 'font-sans-semibold text-body',
  caption: 'font-sans text-caption',
  captionStrong: 'font-sans-semibold text-caption',
  badge: 'font-sans-semibold text-badge',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

/** Large type grows less than body text with the system setting, as it does in the platforms' own styles. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.5, heading: 1.6 };

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<Text>;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: colors[color] }, style]}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
    />
  );
}

/** Secondary text under or beside a title. */
export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="caption" color="mutedForeground" {...props} />;
}
