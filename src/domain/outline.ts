import { getChapterMoments, getUnassignedMoments } from './chapters';
import type { Chapter, Moment, StoryContent } from './entities';

export const UNASSIGNED_SECTION_ID = 'unassigned';

export interface SectionRow {
  type: 'section';
  id: string;
  /** Null for the section of unassigned moments, which comes last. */
  chapter: Chapter | null;
  sectionIndex: number;
  moments: Moment[];
  isCollapsed: boolean;
}

export interface MomentRow {
  type: 'moment';
  id: string;
  moment: Moment;
}

export type OutlineRow = SectionRow | MomentRow;

/** Flattens the chapters and their moments into the rows of one sortable list. */
export function buildOutlineRows(content: StoryContent, collapsedIds: string[]): OutlineRow[] {
  return [...content.chapters, null].flatMap((chapter, sectionIndex): OutlineRow[] => {
    const id = chapter?.id ?? UNASSIGNED_SECTION_ID;
    const moments = chapter ? getChapterMoments(content, id) : getUnassignedMoments(content);
    const isCollapsed = collapsedIds.includes(id);
    const momentRows = moments.map((moment): MomentRow => ({ type: 'moment', id: moment.id, moment }));
    return [{ type: 'section', id, chapter, sectionIndex, moments, isCollapsed }, ...(isCollapsed ? [] : momentRows)];
  });
}

export interface DropResult {
  section: SectionRow;
  momentIds: string[];
}

/** Finds the section that `momentId` is under in the reordered `rows`, and the new order of that section. */
export function resolveDrop(rows: OutlineRow[], momentId: string): DropResult | undefined {
  const sections: DropResult[] = [];
  for (const row of rows) {
    if (row.type === 'section') {
      sections.push({ section: row, momentIds: row.isCollapsed ? row.moments.map(moment => moment.id) : [] });
    } else {
      sections.at(-1)?.momentIds.push(row.id);
    }
  }
  return sections.find(({ momentIds }) => momentIds.includes(momentId));
}
