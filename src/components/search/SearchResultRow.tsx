import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { EntityType } from '../../domain/entities';
import type { SearchResult } from '../../domain/search';
import { AppText, Caption, Icon, type IconName } from '../common';
import { MatchText } from './MatchText';

const SOURCES: Record<EntityType, { icon: IconName; label: string }> = {
  story: { icon: 'book-outline', label: 'Story' },
  chapter: { icon: 'document-text-outline', label: 'Chapter' },
  moment: { icon: 'star-outline', label: 'Key moment' },
  answer: { icon: 'chatbubble-outline', label: 'Answer' },
};

export interface SearchResultRowProps {
  result: SearchResult;
  onPress(): void;
}

function describeSource({ entityType, entityTitle, field }: SearchResult): string {
  const label = field === 'draft' ? 'Draft' : SOURCES[entityType].label;
  return field === 'title' ? label : `${label} · ${entityTitle}`;
}

export function SearchResultRow({ result, onPress }: SearchResultRowProps): ReactElement {
  const { before, match, after } = result.excerpt;
  const source = describeSource(result);
  return (
    <Pressable
      role="button"
      aria-label={`${source}, ${before}${match}${after}`}
      onPress={onPress}
      className="gap-1 px-4 py-3 active:opacity-60"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={SOURCES[result.entityType].icon} size={15} color="mutedForeground" />
        <Caption numberOfLines={1} className="flex-1">
          {source}
        </Caption>
      </View>
      <AppText variant="excerpt">
        {before}
        <MatchText>{match}</MatchText>
        {after}
      </AppText>
    </Pressable>
  );
}
