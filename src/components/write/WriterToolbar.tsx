import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Chapter } from '../../domain/entities';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { AiActionButton } from '../ai/AiActionButton';
import { Button, ScreenFooter, WrappingRow } from '../common';
import { KeyboardBar } from '../editor/KeyboardBar';
import { DraftStatus } from './DraftPane';
import { MarkDoneSwitch } from './MarkDoneSwitch';

export interface WriterToolbarProps {
  chapter: Chapter;
  canWrite: boolean;
  /** Shown above the keyboard while that hides the answers. */
  answersButton: ReactElement | false;
}

export function WriterToolbar({ chapter, canWrite, answersButton }: WriterToolbarProps): ReactElement {
  const { id: chapterId, storyId } = chapter;
  const { navigate } = useNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();

  if (!canWrite) {
    return (
      <ScreenFooter>
        <Button
          icon="lock-open-outline"
          label="Unlock"
          onPress={() => navigate('Paywall', { cause: 'write', storyId })}
        />
      </ScreenFooter>
    );
  }
  if (isKeyboardVisible) {
    return <KeyboardBar status={<DraftStatus chapter={chapter} />} action={answersButton} />;
  }
  return (
    <WrappingRow className="px-4 py-3">
      <AiActionButton type="proofread" storyId={storyId} chapterId={chapterId} variant="tonal" size="small" />
      <MarkDoneSwitch chapter={chapter} />
    </WrappingRow>
  );
}
