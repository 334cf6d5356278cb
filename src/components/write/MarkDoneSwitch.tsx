import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useSheet } from '../../context/SheetContext';
import { useStores } from '../../context/StoresContext';
import type { Chapter } from '../../domain/entities';
import { isBlank } from '../../domain/text';
import { useToast } from '../../hooks/useToast';
import { readStoryContent, updateEntity } from '../../store/actions/entityActions';
import { readLatestText } from '../../store/actions/textActions';
import { AppText, SelectionMark } from '../common';
import { ConfirmSheet } from '../sheets';

export interface MarkDoneSwitchProps {
  chapter: Chapter;
}

export function MarkDoneSwitch({ chapter }: MarkDoneSwitchProps): ReactElement {
  const { id: chapterId, storyId } = chapter;
  const stores = useStores();
  const navigation = useNavigation();
  const { showSheet } = useSheet();
  const { showToast } = useToast();

  function markDone(): void {
    updateEntity(stores, 'chapter', chapterId, { done: true });
    const openChapters = readStoryContent(stores, storyId).chapters.filter(({ done }) => !done);
    const nextChapter = openChapters.find(({ order }) => order > chapter.order) ?? openChapters[0];
    if (nextChapter) {
      const openNextChapter = (): void => navigation.navigate('ChapterWriter', { storyId, chapterId: nextChapter.id });
      showToast('Chapter done', { label: 'Next chapter', onPress: openNextChapter });
    } else {
      navigation.dispatch(StackActions.replace('DraftComplete', { storyId }));
    }
  }

  function toggleDone(): void {
    if (chapter.done) {
      updateEntity(stores, 'chapter', chapterId, { done: false });
    } else if (isBlank(readLatestText(stores, chapterId))) {
      showSheet(
        <ConfirmSheet
          title="This chapter is empty"
          message="You can mark it done now and still come back to write it."
          confirmLabel="Mark done anyway"
          onConfirm={markDone}
        />,
      );
    } else {
      markDone();
    }
  }

  return (
    <Pressable
      role="switch"
      aria-checked={chapter.done}
      onPress={toggleDone}
      className="ml-auto min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <AppText variant="bodyStrong">Mark done</AppText>
      <SelectionMark role="switch" isChecked={chapter.done} />
    </Pressable>
  );
}
