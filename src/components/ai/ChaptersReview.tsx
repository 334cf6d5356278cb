import type { ReactElement } from 'react';

import { useStores } from '../../context/StoresContext';
import { type ChapterSuggestion, listAvailableMoments, listIncludedMoments } from '../../domain/aiReview';
import { useStoryLimit } from '../../hooks/useStoryLimit';
import { acceptChapter } from '../../store/actions/suggestionActions';
import { ScreenBody } from '../common';
import { ChapterSuggestionCard } from './ChapterSuggestionCard';
import { ReviewFooter } from './ReviewFooter';
import type { ReviewProps } from './ReviewFrame';
import { ReviewHeader } from './ReviewHeader';

export function ChaptersReview({ review, content }: ReviewProps): ReactElement {
  const stores = useStores();
  const checkLimit = useStoryLimit(content.story.id);
  const suggestions = review.suggestions.filter(suggestion => suggestion.kind === 'chapter');
  const currentSuggestions = suggestions.filter(
    suggestion => suggestion.status === 'applied' || listAvailableMoments(suggestion, content).length > 0,
  );

  function acceptChapters(selection: ChapterSuggestion[]): void {
    const chapterCount = selection.filter(suggestion => suggestion.isIncluded).length;
    const momentCount = selection.flatMap(suggestion => listIncludedMoments(suggestion, content)).length;
    if (checkLimit('chapter', chapterCount) && checkLimit('moment', momentCount)) {
      selection.forEach(suggestion => acceptChapter(stores, review.target, suggestion));
    }
  }

  return (
    <>
      <ScreenBody>
        <ReviewHeader review={review} />
        {suggestions.map(suggestion => (
          <ChapterSuggestionCard
            key={suggestion.id}
            review={review}
            content={content}
            suggestion={suggestion}
            isStale={!currentSuggestions.includes(suggestion)}
            onAccept={() => acceptChapters([suggestion])}
          />
        ))}
      </ScreenBody>
      <ReviewFooter review={review} suggestions={currentSuggestions} onAcceptAll={acceptChapters} />
    </>
  );
}
