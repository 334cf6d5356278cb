import { type ReactElement, useState } from 'react';

import { EmptyState, Screen, ScreenBody } from '../components/common';
import { SearchBar } from '../components/search/SearchBar';
import { SearchResults } from '../components/search/SearchResults';
import { isBlank } from '../domain/text';
import type { RootScreenProps } from '../navigation/routes';

export function SearchScreen({ route, navigation }: RootScreenProps<'Search'>): ReactElement {
  const { storyId } = route.params;
  const [query, setQuery] = useState('');
  const title = storyId === undefined ? 'Search your stories' : 'Search this story';
  return (
    <Screen>
      <SearchBar label={title} onQueryChange={setQuery} />
      {isBlank(query) ? (
        <ScreenBody>
          <EmptyState
            artwork="search-outline"
            title={title}
            message="Find a name, a place or a phrase in your chapters, answers and key moments."
          />
        </ScreenBody>
      ) : (
        // The key returns each new query to the top of its first page.
        <SearchResults
          key={query}
          query={query}
          storyId={storyId}
          onSearchAll={() => navigation.setParams({ storyId: undefined })}
        />
      )}
    </Screen>
  );
}
