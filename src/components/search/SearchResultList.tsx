import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount, formatNumber } from '../../domain/format';
import type { SearchResult, StorySearchResults } from '../../domain/search';
import { AppText, Button, Caption, ListGroupItem, ScreenList } from '../common';
import { CoverTile } from '../export/CoverTile';
import { SearchResultRow } from './SearchResultRow';
import { useOpenResult } from './useOpenResult';

type Row = { key: string; group: StorySearchResults } & (
  { type: 'header' | 'showMore' } | { type: 'result'; result: SearchResult; index: number }
);

export interface SearchResultListProps {
  groups: StorySearchResults[];
  onShowMore(storyId: string): void;
}

function listRows(group: StorySearchResults): Row[] {
  const { story, results, totalCount } = group;
  const rows: Row[] = [
    { type: 'header', key: story.id, group },
    ...results.map((result, index): Row => ({ type: 'result', key: `${story.id}/${index}`, group, result, index })),
  ];
  return results.length < totalCount ? [...rows, { type: 'showMore', key: `${story.id}/showMore`, group }] : rows;
}

export function SearchResultList({ groups, onShowMore }: SearchResultListProps): ReactElement {
  const openResult = useOpenResult();

  function renderRow(row: Row): ReactElement {
    const { story, results, totalCount } = row.group;
    switch (row.type) {
      case 'header':
        return (
          <View className="flex-row items-center gap-2 pb-3 pt-4">
            <CoverTile kind={story.kind} />
            <View className="flex-1">
              <AppText role="heading" variant="heading" numberOfLines={2}>
                {story.title}
              </AppText>
              <Caption>{formatCount(totalCount, 'match', 'matches')}</Caption>
            </View>
          </View>
        );
      case 'result':
        return (
          <ListGroupItem index={row.index} itemCount={results.length}>
            <SearchResultRow result={row.result} onPress={() => openResult(story.id, row.result)} />
          </ListGroupItem>
        );
      case 'showMore':
        return (
          <Button
            variant="text"
            label={`Show more (${formatNumber(totalCount - results.length)} left)`}
            onPress={() => onShowMore(story.id)}
          />
        );
    }
  }

  return (
    <ScreenList
      items={groups.flatMap(listRows)}
      getKey={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      itemClassName=""
    />
  );
}
