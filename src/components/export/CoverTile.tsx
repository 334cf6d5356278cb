import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BookKind } from '../../domain/entities';
import { BookCover } from '../common';

export interface CoverTileProps {
  kind: BookKind;
}

/** A small cover as wide as an `IconTile`, so that the text of rows with either is aligned. */
export function CoverTile({ kind }: CoverTileProps): ReactElement {
  return (
    <View className="w-10 items-center">
      <BookCover kind={kind} width={30} />
    </View>
  );
}
