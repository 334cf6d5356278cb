import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { sumAnswerWords } from '../../domain/answers';
import { getLinkedAnswers, isChapterThin, MIN_ANSWER_COUNT, MIN_WORD_COUNT } from '../../domain/chapters';
import type { Chapter, StoryContent } from '../../domain/entities';
import { formatCount } from '../../domain/format';
import { AppText, Badge, Caption, Card, IconTile, ProgressBar, TextColumn, WrappingRow } from '../common';
import { ChapterQuestions } from './ChapterQuestions';

interface ThresholdMeterProps {
  count: number;
  minimum: number;
  noun: string;
}

function ThresholdMeter({ count, minimum, noun }: ThresholdMeterProps): ReactElement {
  const isMet = count >= minimum;
  const label = isMet ? formatCount(count, noun) : `${count} of ${formatCount(minimum, noun)}`;
  return (
    <View className="max-w-full grow gap-1">
      <Caption aria-hidden>{label}</Caption>
      <ProgressBar label={label} value={count} total={minimum} color={isMet ? 'success' : 'star'} />
    </View>
  );
}

export interface GapCardProps {
  content: StoryContent;
  chapter: Chapter;
  chapterNumber: number;
  isExpanded: boolean;
  onToggle(): void;
}

export function GapCard({ content, chapter, chapterNumber, isExpanded, onToggle }: GapCardProps): ReactElement {
  const answers = getLinkedAnswers(content, chapter.id);
  const wordCount = sumAnswerWords(answers);
  const isThin = isChapterThin(answers);
  const hasMeters = isExpanded && isThin;
  return (
    <Card className="">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="flex-row items-center gap-3 p-4 active:opacity-60"
      >
        <IconTile symbol={chapterNumber} />
        <WrappingRow className="flex-1">
          <TextColumn>
            <AppText variant="heading" numberOfLines={3}>
              {chapter.title}
            </AppText>
            {!hasMeters && (
              <Caption>{`${formatCount(answers.length, 'answer')} · ${formatCount(wordCount, 'word')}`}</Caption>
            )}
          </TextColumn>
          {isThin ? <Badge tone="warning" label="Thin" /> : <Badge tone="success" label="Ready" />}
        </WrappingRow>
      </Pressable>
      {isExpanded && (
        <View className="gap-4 px-4 pb-2">
          {hasMeters && (
            <WrappingRow>
              <ThresholdMeter count={answers.length} minimum={MIN_ANSWER_COUNT} noun="answer" />
              <ThresholdMeter count={wordCount} minimum={MIN_WORD_COUNT} noun="word" />
            </WrappingRow>
          )}
          <ChapterQuestions content={content} chapterId={chapter.id} />
        </View>
      )}
    </Card>
  );
}
