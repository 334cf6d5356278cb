import { useWindowDimensions, View } from 'react-native';

import { countCredits } from '../../ai/credits';
import type { Account } from '../../domain/account';
import { getWrittenAnswers } from '../../domain/answers';
import type { StoryContent } from '../../domain/entities';
import { formatCount } from '../../domain/format';
import { findStoryContent } from '../../domain/storyContent';
import { useAccount } from '../../hooks/useAccount';
import { useLibrary } from '../../hooks/useLibrary';
import type { PaywallParams } from '../../navigation/routes';
import { BookCover, IconTile } from '../common';
import type { SheetProps } from '../sheets';
import { useUsablePurchase } from './useUsablePurchase';

export type PaywallTab = 'stories' | 'ai';

type PaywallHeader = Pick<SheetProps, 'title' | 'message' | 'leading'>;

const COVER_WIDTH = 60;
/** Below this window width, divided by the font scale, a picture would leave the message a narrow column. */
const MIN_PICTURE_LAYOUT_WIDTH = 340;

function buildAiHeader(account: Account | null): PaywallHeader {
  const balance = account ? ` You have ${formatCount(countCredits(account), 'request')} left.` : '';
  return {
    title: 'A second pair of eyes',
    message: `AI help suggests chapters, finds gaps and proofreads.${balance}`,
    leading: (
      <View>
        <IconTile symbol="sparkles" />
      </View>
    ),
  };
}

function buildStoriesHeader(content: StoryContent | undefined, hasUsablePurchase: boolean): PaywallHeader {
  if (!content) {
    return {
      title: 'Your next book',
      message: 'Start another story, and take it from first question to finished draft.',
      leading: <BookCover kind="novel" width={COVER_WIDTH} title="Your Story" />,
    };
  }
  const { story, answers, chapters } = content;
  const answerCount = getWrittenAnswers(answers).length;
  const summary = `You have ${formatCount(answerCount, 'answer')} and ${formatCount(chapters.length, 'chapter')}.`;
  const action = hasUsablePurchase ? 'Unlock this story' : 'Pay once';
  return {
    title: 'Ready to write it?',
    message:
      answerCount > 0 ? `${summary} ${action} and turn them into your book.` : `${action} to write every chapter.`,
    leading: <BookCover kind={story.kind} width={COVER_WIDTH} title={story.title} />,
  };
}

export function usePaywallHeader(params: PaywallParams, tab: PaywallTab): PaywallHeader {
  const account = useAccount();
  const content = useLibrary(library =>
    params.cause === 'write' ? findStoryContent(library, params.storyId) : undefined,
  );
  const hasUsablePurchase = useUsablePurchase(params) !== undefined;
  const { width, fontScale } = useWindowDimensions();
  const header = tab === 'ai' ? buildAiHeader(account) : buildStoriesHeader(content, hasUsablePurchase);
  return width / fontScale < MIN_PICTURE_LAYOUT_WIDTH ? { ...header, leading: undefined } : header;
}
