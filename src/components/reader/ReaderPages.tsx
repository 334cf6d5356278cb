import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatCount } from '../../domain/format';
import type { Manuscript, ManuscriptChapter } from '../../domain/manuscript';
import { AppText, BookCover, Button, Caption } from '../common';

// The first heading shows below the title page, as a sign that the book scrolls.
const TITLE_PAGE_HEIGHT_RATIO = 0.75;
// The end page fills the list, so that it and a short last chapter can scroll to the top.
const END_PAGE_HEIGHT_RATIO = 1;

function Ornament(): ReactElement {
  return <View className="my-2 h-0.5 w-10 bg-star" />;
}

interface FullPageProps {
  heightRatio: number;
  children: ReactNode;
}

function FullPage({ heightRatio, children }: FullPageProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View className="items-center justify-center gap-3 py-8" style={{ minHeight: height * heightRatio }}>
      {children}
    </View>
  );
}

export interface TitlePageProps {
  manuscript: Manuscript;
}

export function TitlePage({ manuscript }: TitlePageProps): ReactElement {
  const { kind, title, authorName, chapters, wordCount } = manuscript;
  return (
    <FullPage heightRatio={TITLE_PAGE_HEIGHT_RATIO}>
      <BookCover kind={kind} title={title} width={146} />
      <AppText role="heading" variant="display" className="max-w-full pt-6 text-center">
        {title}
      </AppText>
      <Ornament />
      {authorName !== null && (
        <AppText variant="heading" className="max-w-full text-center">
          {authorName}
        </AppText>
      )}
      <Caption className="text-center">
        {`${formatCount(chapters.length, 'chapter')} · ${formatCount(wordCount, 'word')}`}
      </Caption>
    </FullPage>
  );
}

export interface EndPageProps {
  isComplete: boolean;
}

export function EndPage({ isComplete }: EndPageProps): ReactElement {
  return (
    <FullPage heightRatio={END_PAGE_HEIGHT_RATIO}>
      <AppText variant="title" className="text-center">
        {isComplete ? 'The End' : 'The story so far'}
      </AppText>
      <Ornament />
    </FullPage>
  );
}

export interface ChapterHeadingProps {
  storyId: string;
  chapter: ManuscriptChapter;
}

export function ChapterHeading({ storyId, chapter }: ChapterHeadingProps): ReactElement {
  const { navigate } = useNavigation();
  return (
    <View className="items-center gap-3 pt-12">
      {chapter.label !== null && <Caption variant="captionStrong">{chapter.label}</Caption>}
      <AppText role="heading" variant="display" className="max-w-full text-center">
        {chapter.title}
      </AppText>
      <Ornament />
      {chapter.paragraphs.length === 0 && (
        <>
          <AppText color="mutedForeground" className="text-center">
            This chapter is still to be written.
          </AppText>
          <Button
            variant="tonal"
            size="small"
            label={`Write chapter ${chapter.number}`}
            onPress={() => navigate('ChapterWriter', { storyId, chapterId: chapter.id })}
          />
        </>
      )}
    </View>
  );
}
