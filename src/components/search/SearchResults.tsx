import { type ReactElement, useMemo, useState } from 'react';

import { formatCount } from '../../domain/format';
import { searchStories } from '../../domain/search';
import { getStoryContent, listActiveStories } from '../../domain/storyContent';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLibrary } from '../../hooks/useLibrary';
import { Button, EmptyState, ScreenBody } from '../common';
import { SearchResultList } from './SearchResultList';

const PAGE_SIZE = 30;

export interface SearchResultsProps {
  query: string;
  /** Undefined searches every story. */
  storyId: string | undefined;
  onSearchAll(): void;
}

export function SearchResults({ query, storyId, onSearchAll }: SearchResultsProps): ReactElement {
  const stories = useLibrary(listActiveStories);
  const [limitByStoryId, setLimitByStoryId] = useState<Record<string, number>>({});
  const groups = useMemo(
    () =>
      stories
        .map(getStoryContent)
        .filter(({ story }) => storyId === undefined || story.id === storyId)
        .flatMap(content => searchStories([content], query, limitByStoryId[content.story.id] ?? PAGE_SIZE)),
    [limitByStoryId, query, stories, storyId],
  );
  const matchCount = groups.reduce((total, group) => total + group.totalCount, 0);
  useAnnouncement(formatCount(matchCount, 'match', 'matches'));

  function raiseLimit(id: string): void {
    setLimitByStoryId(limits => ({ ...limits, [id]: (limits[id] ?? PAGE_SIZE) + PAGE_SIZE }));
  }

  if (matchCount > 0) {
    return <SearchResultList groups={groups} onShowMore={raiseLimit} />;
  }
  return (
    <ScreenBody>
      <EmptyState
        artwork="search-outline"
        tone="neutral"
        title="No matches"
        message="Check the spelling, or try fewer words."
      >
        {storyId !== undefined && stories.length > 1 && (
          <Button variant="tonal" label="Search all stories" onPress={onSearchAll} />
        )}
      </EmptyState>
    </ScreenBody>
  );
}
