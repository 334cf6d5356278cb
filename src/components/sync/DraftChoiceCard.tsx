import { type ReactElement, useMemo } from 'react';
import { Pressable, View } from 'react-native';

import { countWords } from '../../domain/countWords';
import { formatCount, formatDateTime } from '../../domain/format';
import type { ConflictingDraft } from '../../domain/records';
import { isBlank } from '../../domain/text';
import type { DiffSegment } from '../../domain/textDiff';
import { AppText, Caption, DiffText, getChoiceFrameClass, SelectionMark } from '../common';

export interface DraftChoiceCardProps extends ConflictingDraft {
  title: string;
  /** `text`, with what the other draft lacks marked as added. */
  segments: DiffSegment[];
  isSelected: boolean;
  onPress(): void;
}

export function DraftChoiceCard(props: DraftChoiceCardProps): ReactElement {
  const { title, text, updatedAt, segments, isSelected, onPress } = props;
  const wordCount = useMemo(() => countWords(text), [text]);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`gap-3 p-4 active:opacity-70 ${getChoiceFrameClass(isSelected)}`}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="bodyStrong">{title}</AppText>
          <Caption>{`${formatDateTime(updatedAt)} · ${formatCount(wordCount, 'word')}`}</Caption>
        </View>
        <SelectionMark role="radio" isChecked={isSelected} />
      </View>
      {isBlank(text) ? <Caption>This version is empty.</Caption> : <DiffText segments={segments} />}
    </Pressable>
  );
}
