import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSheet } from '../../context/SheetContext';
import { useStores } from '../../context/StoresContext';
import type { Chapter } from '../../domain/entities';
import { titleSchema } from '../../domain/inputSchemas';
import { useStoryContent } from '../../hooks/useLibrary';
import { useStoryLimit } from '../../hooks/useStoryLimit';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import { updateEntity } from '../../store/actions/entityActions';
import { arrangeChapters, createChapter } from '../../store/actions/structureActions';
import { MenuSheet, TextPromptSheet } from '../sheets';
import { buildMoveItems } from './buildMoveItems';

export interface NewChapterSheetProps {
  storyId: string;
  onCreate?(chapterId: string): void;
}

export function NewChapterSheet({ storyId, onCreate }: NewChapterSheetProps): ReactElement {
  const stores = useStores();
  const checkLimit = useStoryLimit(storyId);

  function addChapter(title: string): void {
    if (checkLimit('chapter')) {
      const chapterId = createChapter(stores, storyId, title);
      onCreate?.(chapterId);
    }
  }

  return (
    <TextPromptSheet
      title="New chapter"
      label="Chapter title"
      placeholder="A working title will do"
      schema={titleSchema}
      submitLabel="Add chapter"
      onSubmit={addChapter}
    />
  );
}

export interface ChapterMenuSheetProps {
  chapter: Chapter;
  onDelete?(): void;
}

export function ChapterMenuSheet({ chapter, onDelete }: ChapterMenuSheetProps): ReactElement {
  const { id: entityId, storyId } = chapter;
  const stores = useStores();
  const { navigate } = useNavigation();
  const { showSheet } = useSheet();
  const deleteWithUndo = useUndoableDelete();
  const chapters = useStoryContent(storyId)?.chapters ?? [];

  function promptForTitle(): void {
    const renameChapter = (title: string): void => updateEntity(stores, 'chapter', entityId, { title });
    showSheet(
      <TextPromptSheet
        title="Rename chapter"
        label="Chapter title"
        initialText={chapter.title}
        schema={titleSchema}
        onSubmit={renameChapter}
      />,
    );
  }

  function deleteChapter(): void {
    onDelete?.();
    deleteWithUndo('chapter', entityId);
  }

  return (
    <MenuSheet
      title={chapter.title}
      items={[
        { symbol: 'create-outline', title: 'Rename', onPress: promptForTitle },
        ...buildMoveItems(chapters, entityId, chapterIds => arrangeChapters(stores, chapterIds)),
        { symbol: 'time-outline', title: 'History', onPress: () => navigate('History', { entityId }) },
        { symbol: 'trash-outline', tone: 'danger', title: 'Delete chapter', onPress: deleteChapter },
      ]}
    />
  );
}
