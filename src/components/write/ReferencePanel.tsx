import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useStores } from '../../context/StoresContext';
import { getChapterMoments, getLinkedAnswers } from '../../domain/chapters';
import type { Answer, Chapter, StoryContent } from '../../domain/entities';
import { useToast } from '../../hooks/useToast';
import { appendToDraft } from '../../store/actions/textActions';
import { AppText, Badge, Button, Caption, Card, Icon, ScreenList, WrappingRow } from '../common';
import { AnswerSummary } from '../story/AnswerSummary';
import { MomentBadges } from '../story/MomentBadges';

interface ReferenceCardProps {
  answer: Answer;
  chapter: Chapter;
  canWrite: boolean;
}

function ReferenceCard({ answer, chapter, canWrite }: ReferenceCardProps): ReactElement {
  const stores = useStores();
  const { showToast } = useToast();

  function addToDraft(): void {
    appendToDraft(stores, chapter.id, [answer.text]);
    showToast('Added to the end of your draft');
  }

  return (
    <Card className="gap-1 p-4">
      <AnswerSummary isExpanded answer={answer} />
      {canWrite && (
        <WrappingRow className="-mb-2 min-h-11 content-center">
          {chapter.draft.includes(answer.text.trim()) ? (
            <Badge tone="success" icon="checkmark" label="In the draft" />
          ) : (
            <Button
              variant="text"
              size="small"
              icon="add"
              label="Add to draft"
              className="-ml-3"
              onPress={addToDraft}
            />
          )}
        </WrappingRow>
      )}
    </Card>
  );
}

export interface ReferencePanelProps {
  content: StoryContent;
  chapter: Chapter;
  canWrite: boolean;
  layout: 'beside' | 'expanded' | 'collapsed';
  onToggle(): void;
}

const LAYOUT_CLASSES = {
  beside: 'w-[40%] border-l',
  expanded: 'h-[40%] rounded-t-sheet border-t',
  collapsed: 'rounded-t-sheet border-t',
};

/** The chapter's moments and linked answers, read-only. */
export function ReferencePanel({ content, chapter, canWrite, layout, onToggle }: ReferencePanelProps): ReactElement {
  const { navigate } = useNavigation();
  const answers = getLinkedAnswers(content, chapter.id);
  const moments = getChapterMoments(content, chapter.id);
  const title = <AppText variant="bodyStrong" className="shrink">{`Your answers · ${answers.length}`}</AppText>;

  return (
    <View className={`border-border bg-background ${LAYOUT_CLASSES[layout]}`}>
      {layout === 'beside' ? (
        <View className="min-h-12 justify-center px-4">{title}</View>
      ) : (
        <Pressable
          role="button"
          aria-expanded={layout === 'expanded'}
          onPress={onToggle}
          className="min-h-12 flex-row items-center justify-between px-4 active:opacity-60"
        >
          {title}
          <Icon name={layout === 'expanded' ? 'chevron-down' : 'chevron-up'} color="mutedForeground" />
        </Pressable>
      )}
      {layout !== 'collapsed' && (
        <ScreenList
          items={answers}
          getKey={answer => answer.id}
          renderItem={answer => <ReferenceCard answer={answer} chapter={chapter} canWrite={canWrite} />}
          header={
            moments.length > 0 && (
              <WrappingRow className="-mt-2">
                <MomentBadges moments={moments} />
              </WrappingRow>
            )
          }
          footer={
            <>
              {answers.length === 0 && <Caption>Answers you link to this chapter appear here while you write.</Caption>}
              <Button
                variant="text"
                size="small"
                icon="link-outline"
                label="Link an answer"
                onPress={() => navigate('LinkAnswers', { storyId: chapter.storyId, chapterId: chapter.id })}
              />
            </>
          }
        />
      )}
    </View>
  );
}
