import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Chapter } from '../../domain/entities';
import type { ConflictingDraft } from '../../domain/records';
import { type DiffSegment, diffTexts, shortenUnchangedSegments } from '../../domain/textDiff';
import type { ConflictChoice } from '../../store/actions/syncActions';
import { AppText, Button, ScreenBody, ScreenFooter } from '../common';
import { DraftChoiceCard } from './DraftChoiceCard';

/** Keeps one side of a diff, and marks the words that only it has as added. */
function selectSide(segments: DiffSegment[], sideType: 'added' | 'removed'): DiffSegment[] {
  return segments
    .filter(({ type }) => type === 'same' || type === sideType)
    .map(segment => (segment.type === 'same' ? segment : { ...segment, type: 'added' }));
}

export interface ConflictChooserProps {
  chapter: Chapter;
  conflictingDraft: ConflictingDraft;
  onChoose(choice: ConflictChoice): void;
}

export function ConflictChooser({ chapter, conflictingDraft, onChoose }: ConflictChooserProps): ReactElement {
  const [choice, setChoice] = useState<ConflictChoice>('local');
  const [isExpanded, setIsExpanded] = useState(false);
  const allSegments = useMemo(
    () => diffTexts(chapter.draft, conflictingDraft.text),
    [chapter.draft, conflictingDraft.text],
  );
  const shortSegments = shortenUnchangedSegments(allSegments);
  const canExpand = shortSegments.some((segment, index) => segment !== allSegments[index]);
  const segments = isExpanded ? allSegments : shortSegments;

  return (
    <>
      <ScreenBody>
        <View className="gap-1 px-1">
          <AppText role="heading" variant="title">
            {chapter.title}
          </AppText>
          <AppText color="mutedForeground">
            This chapter was changed on two devices. Pick one. The other stays in History.
          </AppText>
        </View>
        <View role="radiogroup" aria-label="Version to keep" className="gap-3">
          <DraftChoiceCard
            title="This device"
            text={chapter.draft}
            updatedAt={chapter.updatedAt}
            segments={selectSide(segments, 'removed')}
            isSelected={choice === 'local'}
            onPress={() => setChoice('local')}
          />
          <DraftChoiceCard
            title="Your other device"
            {...conflictingDraft}
            segments={selectSide(segments, 'added')}
            isSelected={choice === 'remote'}
            onPress={() => setChoice('remote')}
          />
        </View>
        {canExpand && (
          <Button
            variant="text"
            size="small"
            label={isExpanded ? 'Show only the differences' : 'Show the whole text'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button label="Keep this version" onPress={() => onChoose(choice)} />
        <Button variant="text" size="small" label="Keep both in the chapter" onPress={() => onChoose('both')} />
      </ScreenFooter>
    </>
  );
}
