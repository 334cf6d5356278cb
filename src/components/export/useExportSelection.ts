import { useState } from 'react';

import { useStores } from '../../context/StoresContext';
import type { StoryContent } from '../../domain/entities';
import { getStoryContent, listActiveStories } from '../../domain/storyContent';
import { countExportFiles, type ExportRequest } from '../../export/createExportFiles';
import { EXPORT_FORMATS, type ExportFormat } from '../../export/formats';
import { useLibrary } from '../../hooks/useLibrary';
import { isStoryUnlocked } from '../../store/actions/purchaseActions';
import type { FormatSectionProps } from './FormatSection';
import type { ScopeSectionProps } from './ScopeSection';

const DEFAULT_FORMAT_SELECTION: Record<ExportFormat, boolean> = {
  markdown: true,
  json: true,
  word: false,
  epub: false,
};

export interface ExportSelection {
  scopeProps: ScopeSectionProps;
  formatProps: FormatSectionProps;
  /** The selected stories outside Trash when Word or EPUB is selected, and otherwise none. */
  titlePageStories: StoryContent[];
  request: ExportRequest;
}

/** Selects all stories when `initialStoryId` is undefined, and whenever the selected story has been deleted. */
export function useExportSelection(initialStoryId: string | undefined): ExportSelection {
  const stores = useStores();
  const library = useLibrary(state => state);
  const [storyId, setStoryId] = useState(initialStoryId);
  const [formatSelection, setFormatSelection] = useState(DEFAULT_FORMAT_SELECTION);

  const activeStories = listActiveStories(library);
  const trashedStories = Object.values(library).filter(records => !activeStories.includes(records));
  const selectedStory = activeStories.find(records => records.story.entity.id === storyId);
  const stories = (selectedStory ? [selectedStory] : [...activeStories, ...trashedStories]).map(records => ({
    records,
    isUnlocked: isStoryUnlocked(stores, records.story.entity.id),
  }));

  const availableFormats = EXPORT_FORMATS.filter(format => countExportFiles({ stories, formats: [format] }) > 0);
  const selectedFormats = availableFormats.filter(format => formatSelection[format]);
  const hasTitlePages = selectedFormats.includes('word') || selectedFormats.includes('epub');
  const selectedContents = (selectedStory ? [selectedStory] : activeStories).map(getStoryContent);

  return {
    scopeProps: {
      stories: activeStories.map(getStoryContent),
      trashedStoryCount: trashedStories.length,
      storyId: selectedStory?.story.entity.id,
      onChange: setStoryId,
    },
    formatProps: {
      availableFormats,
      selectedFormats,
      onToggle: format => setFormatSelection(selection => ({ ...selection, [format]: !selection[format] })),
    },
    titlePageStories: hasTitlePages ? selectedContents : [],
    request: { stories, formats: selectedFormats },
  };
}
