import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSheet } from '../../context/SheetContext';
import { useStores } from '../../context/StoresContext';
import { getChapterMoments, getMomentAnswers, getUnassignedMoments } from '../../domain/chapters';
import type { Moment } from '../../domain/entities';
import { momentTitleSchema } from '../../domain/inputSchemas';
import { THEME_LABELS } from '../../domain/questions';
import { useQuestionBank } from '../../hooks/useQuestionBank';
import { useStoryLimit } from '../../hooks/useStoryLimit';
import { useToast } from '../../hooks/useToast';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import { getMomentTheme } from '../../questions/momentThemes';
import { readStoryContent, updateEntity } from '../../store/actions/entityActions';
import { arrangeMoments, createMoment, moveMomentToChapter } from '../../store/actions/structureActions';
import { type MenuItem, MenuSheet, TextPromptSheet } from '../sheets';
import { buildMoveItems } from '../story/buildMoveItems';
import { ChapterPickerSheet } from '../story/ChapterPickerSheet';

export interface NewMomentSheetProps {
  storyId: string;
}

export function NewMomentSheet({ storyId }: NewMomentSheetProps): ReactElement {
  const stores = useStores();
  const checkLimit = useStoryLimit(storyId);
  const { showToast } = useToast();

  function addMoment(title: string): void {
    if (checkLimit('moment')) {
      createMoment(stores, { storyId, title });
      showToast('Moment added at the end');
    }
  }

  return (
    <TextPromptSheet
      title="New moment"
      message="Something that belongs in the book, even if no question asked about it."
      label="Moment"
      schema={momentTitleSchema}
      submitLabel="Add moment"
      onSubmit={addMoment}
    />
  );
}

export interface MomentMenuSheetProps {
  moment: Moment;
}

export function MomentMenuSheet({ moment }: MomentMenuSheetProps): ReactElement {
  const { id: momentId, storyId } = moment;
  const stores = useStores();
  const bank = useQuestionBank();
  const { navigate } = useNavigation();
  const { showSheet } = useSheet();
  const deleteWithUndo = useUndoableDelete();

  const content = readStoryContent(stores, storyId);
  const chapterId = content.chapters.find(chapter => chapter.id === moment.chapterId)?.id ?? null;
  const siblings = chapterId ? getChapterMoments(content, chapterId) : getUnassignedMoments(content);
  const themeLabels = THEME_LABELS[content.story.kind];
  const currentTheme = getMomentTheme(bank, content, moment);
  const [answer] = getMomentAnswers(content, moment);
  const updateMoment = (changes: Partial<Moment>): void => updateEntity(stores, 'moment', momentId, changes);

  function pickChapter(): void {
    showSheet(
      <ChapterPickerSheet
        title="Move to chapter"
        storyId={storyId}
        chapterId={chapterId}
        onPick={pickedId => moveMomentToChapter(stores, moment, pickedId)}
      />,
    );
  }

  function promptForTitle(): void {
    showSheet(
      <TextPromptSheet
        title="Rename moment"
        label="Moment"
        initialText={moment.title}
        schema={momentTitleSchema}
        onSubmit={title => updateMoment({ title })}
      />,
    );
  }

  function pickTheme(): void {
    const items = Object.entries(themeLabels).map(([theme, title]): MenuItem => ({
      title,
      selection: { role: 'radio', isChecked: theme === currentTheme },
      onPress: () => updateMoment({ theme }),
    }));
    showSheet(<MenuSheet title="Theme" message="It helps us find questions that fit this moment." items={items} />);
  }

  return (
    <MenuSheet
      title={moment.title}
      items={[
        { symbol: 'albums-outline', title: 'Move to chapter', onPress: pickChapter },
        ...buildMoveItems(siblings, momentId, momentIds => arrangeMoments(stores, chapterId, momentIds)),
        { symbol: 'create-outline', title: 'Rename', onPress: promptForTitle },
        {
          symbol: 'pricetag-outline',
          title: 'Theme',
          subtitle: themeLabels[currentTheme ?? ''] ?? 'None yet',
          onPress: pickTheme,
        },
        answer !== undefined && {
          symbol: 'chatbubble-outline',
          title: 'Open the answer',
          onPress: () => navigate('Answer', { storyId, answerId: answer.id }),
        },
        {
          symbol: 'trash-outline',
          tone: 'danger',
          title: 'Delete moment',
          onPress: () => deleteWithUndo('moment', momentId),
        },
      ]}
    />
  );
}
