import type { ReactElement } from 'react';

import { useSheet } from '../../context/SheetContext';
import { countStoryWords } from '../../domain/chapters';
import type { StoryContent } from '../../domain/entities';
import { formatCount, formatNumber } from '../../domain/format';
import { IconTile, ListGroup, ListRow, SectionLabel } from '../common';
import { MenuSheet } from '../sheets';
import { CoverTile } from './CoverTile';

export interface ScopeSectionProps {
  stories: StoryContent[];
  trashedStoryCount: number;
  /** Undefined selects all stories. */
  storyId: string | undefined;
  onChange(storyId: string | undefined): void;
}

function StoryPickerSheet({ stories, storyId, onChange }: ScopeSectionProps): ReactElement {
  return (
    <MenuSheet
      title="Which story?"
      items={stories.map(content => ({
        leading: <CoverTile kind={content.story.kind} />,
        title: content.story.title,
        subtitle: formatCount(countStoryWords(content), 'word'),
        selection: { role: 'radio', isChecked: content.story.id === storyId },
        onPress: () => onChange(content.story.id),
      }))}
    />
  );
}

function describeLibrary(stories: StoryContent[], trashedStoryCount: number): string {
  const wordCount = stories.reduce((total, content) => total + countStoryWords(content), 0);
  const summary = `${formatCount(stories.length, 'story', 'stories')} · ${formatCount(wordCount, 'word')}`;
  return trashedStoryCount > 0 ? `${summary} · ${formatNumber(trashedStoryCount)} in Trash` : summary;
}

export function ScopeSection(props: ScopeSectionProps): ReactElement {
  const { stories, trashedStoryCount, storyId, onChange } = props;
  const { showSheet } = useSheet();
  const onlyStory = stories.length === 1 ? stories[0]?.story : undefined;
  const story = onlyStory ?? stories.find(content => content.story.id === storyId)?.story;
  return (
    <>
      <SectionLabel>What to export</SectionLabel>
      <ListGroup>
        <ListRow
          symbol="library-outline"
          title="All stories"
          subtitle={describeLibrary(stories, trashedStoryCount)}
          selection={{ role: 'radio', isChecked: storyId === undefined }}
          onPress={() => onChange(undefined)}
        />
        {stories.length > 0 && (
          <ListRow
            leading={story ? <CoverTile kind={story.kind} /> : <IconTile symbol="book-outline" />}
            title="One story"
            subtitle={story?.title ?? 'Choose which'}
            selection={{ role: 'radio', isChecked: storyId !== undefined }}
            onPress={() => (onlyStory ? onChange(onlyStory.id) : showSheet(<StoryPickerSheet {...props} />))}
          />
        )}
      </ListGroup>
    </>
  );
}
