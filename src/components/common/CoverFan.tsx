import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BookCover } from './BookCover';

const LEFT_STYLE = { transform: [{ translateX: -80 }, { translateY: 12 }, { rotate: '-10deg' }] };
const RIGHT_STYLE = { transform: [{ translateX: 80 }, { translateY: 12 }, { rotate: '10deg' }] };

export function CoverFan(): ReactElement {
  return (
    <View className="w-full items-center justify-center py-2">
      <View className="absolute" style={LEFT_STYLE}>
        <BookCover kind="familyHistory" width={112} />
      </View>
      <View className="absolute" style={RIGHT_STYLE}>
        <BookCover kind="novel" width={112} />
      </View>
      <BookCover kind="memoir" width={146} title="Your Story" />
    </View>
  );
}
