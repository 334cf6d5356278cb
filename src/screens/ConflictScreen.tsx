import type { ReactElement } from 'react';

import { Button, EmptyState, MissingScreen, Screen, ScreenBody, ScreenHeader } from '../components/common';
import { ConflictChooser } from '../components/sync/ConflictChooser';
import { useStores } from '../context/StoresContext';
import { useLibrary, useStoryContent } from '../hooks/useLibrary';
import { useToast } from '../hooks/useToast';
import type { RootScreenProps } from '../navigation/routes';
import { type ConflictChoice, resolveConflict } from '../store/actions/syncActions';
import { getConflictingDraft } from '../sync/mergeRecord';

export function ConflictScreen({ route, navigation }: RootScreenProps<'Conflict'>): ReactElement {
  const { storyId, chapterId } = route.params;
  const stores = useStores();
  const { showToast } = useToast();
  const chapter = useStoryContent(storyId)?.chapters.find(({ id }) => id === chapterId);
  const conflictingDraft = useLibrary(() => getConflictingDraft(stores.library.getRecord(chapterId)));

  function keepDraft(choice: ConflictChoice): void {
    navigation.goBack();
    resolveConflict(stores, chapterId, choice);
    showToast(choice === 'both' ? 'Both versions are in the chapter' : 'Version kept. The other is in History.');
  }

  if (!chapter) {
    return <MissingScreen subject="chapter" />;
  }
  return (
    <Screen>
      <ScreenHeader isModal title="Two versions" />
      {conflictingDraft ? (
        <ConflictChooser chapter={chapter} conflictingDraft={conflictingDraft} onChoose={keepDraft} />
      ) : (
        <ScreenBody>
          <EmptyState
            artwork="checkmark"
            tone="success"
            title="All settled"
            message="This chapter has one version again."
          >
            <Button variant="tonal" label="Done" onPress={navigation.goBack} />
          </EmptyState>
        </ScreenBody>
      )}
    </Screen>
  );
}
