import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { COVER_ARTWORK } from '../../constants/covers';
import { SHADOWS } from '../../constants/theme';
import type { BookKind } from '../../domain/entities';

const ASPECT_RATIO = 170 / 120;
const MIN_SHADOW_WIDTH = 48;
const LONG_TITLE_LENGTH = 32;

export interface BookCoverProps {
  kind: BookKind;
  width: number;
  title?: string;
}

/** Decorative: the title on it is always repeated as text nearby. */
export const BookCover = memo(function Cover({ kind, width, title }: BookCoverProps): ReactElement {
  const size = { width, height: Math.round(width * ASPECT_RATIO), borderRadius: Math.max(3, width / 24) };
  const isLongTitle = (title?.length ?? 0) > LONG_TITLE_LENGTH;
  const fontSize = width * (isLongTitle ? 0.1 : 0.125);
  return (
    <View aria-hidden style={[size, width >= MIN_SHADOW_WIDTH && SHADOWS.raised]}>
      <View className="overflow-hidden" style={size}>
        <SvgXml xml={COVER_ARTWORK[kind]} width={size.width} height={size.height} preserveAspectRatio="none" />
        <Text
          allowFontScaling={false}
          numberOfLines={isLongTitle ? 4 : 3}
          className="absolute left-[14%] right-[8%] top-[11%] text-center font-serif-semibold text-onCover"
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {title}
        </Text>
      </View>
    </View>
  );
});
