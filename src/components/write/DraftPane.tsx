import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { useStores } from '../../context/StoresContext';
import type { Answer, Chapter } from '../../domain/entities';
import { formatCount } from '../../domain/format';
import { isBlank } from '../../domain/text';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useProseClass } from '../../hooks/useProseClass';
import { appendToDraft } from '../../store/actions/textActions';
import { AppText, Button, Caption, Notice, ScreenBody, WrappingRow } from '../common';
import { ProseEditor } from '../editor/ProseEditor';
import { SaveIndicator } from '../editor/SaveIndicator';
import { SyncNotice } from '../sync/SyncNotice';

export interface DraftStatusProps {
  chapter: Chapter;
}

export function DraftStatus({ chapter }: DraftStatusProps): ReactElement {
  return (
    <>
      <Caption>{formatCount(chapter.wordCount, 'word')}</Caption>
      <SaveIndicator hasText={chapter.draft !== ''} />
    </>
  );
}

function LockedDraft({ chapter }: DraftStatusProps): ReactElement {
  const proseClass = useProseClass();
  return (
    <>
      <Notice
        icon="lock-closed-outline"
        message="Unlock this story to write its chapters. Reading and exporting are always free."
      />
      <Text selectable maxFontSizeMultiplier={2} className={proseClass}>
        {chapter.draft}
      </Text>
    </>
  );
}

export interface DraftPaneProps {
  chapter: Chapter;
  linkedAnswers: Answer[];
  canWrite: boolean;
}

export function DraftPane({ chapter, linkedAnswers, canWrite }: DraftPaneProps): ReactElement {
  const stores = useStores();
  const isKeyboardVisible = useIsKeyboardVisible();
  const canStartFromAnswers = canWrite && isBlank(chapter.draft) && linkedAnswers.length > 0;

  function startFromAnswers(): void {
    appendToDraft(
      stores,
      chapter.id,
      linkedAnswers.map(answer => answer.text),
    );
  }

  return (
    <ScreenBody className="px-5">
      {!isKeyboardVisible && (
        <>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {chapter.title}
          </AppText>
          <WrappingRow className="-mt-1 justify-between">
            <DraftStatus chapter={chapter} />
          </WrappingRow>
          <SyncNotice storyId={chapter.storyId} entityId={chapter.id} />
          {canStartFromAnswers && (
            <Button
              variant="tonal"
              size="small"
              icon="documents-outline"
              label="Start from my answers"
              onPress={startFromAnswers}
            />
          )}
        </>
      )}
      {canWrite ? (
        <ProseEditor
          entityId={chapter.id}
          label="Chapter draft"
          placeholder="Begin wherever you like. It’s only a first draft."
        />
      ) : (
        <LockedDraft chapter={chapter} />
      )}
    </ScreenBody>
  );
}
