import type { ReactElement } from 'react';

import { useSheet } from '../../context/SheetContext';
import type { StoryContent } from '../../domain/entities';
import { ListGroup, ListRow, SectionLabel } from '../common';
import { AuthorNameSheet } from '../story/StoryMenuSheet';

export interface TitlePageSectionProps {
  stories: StoryContent[];
}

/** Lists the books that Word and EPUB files are made of, each with its author name. */
export function TitlePageSection({ stories }: TitlePageSectionProps): ReactElement {
  const { showSheet } = useSheet();
  return (
    <>
      <SectionLabel>On the title page</SectionLabel>
      <ListGroup>
        {stories.map(({ story, chapters }) =>
          chapters.length > 0 ? (
            <ListRow
              key={story.id}
              symbol="person-outline"
              title={story.title}
              subtitle={story.authorName ? `By ${story.authorName}` : 'Add an author name (optional)'}
              onPress={() => showSheet(<AuthorNameSheet story={story} />)}
            />
          ) : (
            <ListRow
              key={story.id}
              symbol="remove"
              tone="neutral"
              title={story.title}
              subtitle="No chapters yet, so no Word file or e-book"
            />
          ),
        )}
      </ListGroup>
    </>
  );
}
