import type { ReactElement } from 'react';

import { getWrittenAnswers } from '../../domain/answers';
import { countStoryWords } from '../../domain/chapters';
import type { StoryContent } from '../../domain/entities';
import { formatCount } from '../../domain/format';
import type { StoryRecords } from '../../domain/records';
import { getStoryContent } from '../../domain/storyContent';
import { ListGroup, ListRow, SectionLabel } from '../common';
import { CoverTile } from '../export/CoverTile';

export interface BackupStoryListProps {
  label: string;
  stories: StoryRecords[];
}

function describeStory(content: StoryContent): string {
  const counts = [
    formatCount(content.chapters.length, 'chapter'),
    formatCount(getWrittenAnswers(content.answers).length, 'answer'),
    formatCount(countStoryWords(content), 'word'),
  ];
  return (content.story.deletedAt === null ? counts : ['In Trash', ...counts]).join(' · ');
}

export function BackupStoryList({ label, stories }: BackupStoryListProps): ReactElement | null {
  if (stories.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <ListGroup>
        {stories.map(getStoryContent).map(content => (
          <ListRow
            key={content.story.id}
            leading={<CoverTile kind={content.story.kind} />}
            title={content.story.title}
            subtitle={describeStory(content)}
          />
        ))}
      </ListGroup>
    </>
  );
}
