import { createManuscript } from '../domain/manuscript';
import { formatDateKey } from '../domain/progress';
import { getStoryContent } from '../domain/storyContent';
import type { ExportFile } from '../services/types';
// Metro inlines these imports at their first use, so a format's library is not evaluated at launch.
import { createBackup, type ExportStory } from './backup';
import { createEpub } from './epub';
import { createFileName } from './fileNames';
import { type ExportFormat, FILE_TYPES } from './formats';
import { createMarkdown } from './markdown';
import { createWordDocument } from './word';

export interface ExportRequest {
  /** A story that is in Trash goes into the backup only. */
  stories: ExportStory[];
  formats: readonly ExportFormat[];
  /** Receives the completed fraction of the work, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface FilePlan {
  format: ExportFormat;
  title: string;
  /** A plan that covers several stories awaits `reportProgress` between them, with its own completed fraction. */
  createContent(reportProgress: (fraction: number) => Promise<void>): Promise<ExportFile['content']>;
}

/** Resolves in a later task, which lets React paint; a resolved promise would not. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

function getCombinedTitle([firstStory, ...otherStories]: ExportStory[], exportedAt: Date): string {
  return firstStory && otherStories.length === 0
    ? firstStory.records.story.entity.title
    : `Quillstep ${formatDateKey(exportedAt)}`;
}

function planMarkdownFile(stories: ExportStory[], exportedAt: Date): FilePlan {
  return {
    format: 'markdown',
    title: getCombinedTitle(stories, exportedAt),
    async createContent(reportProgress) {
      const documents: string[] = [];
      for (const { records } of stories) {
        documents.push(createMarkdown(records));
        await reportProgress(documents.length / stories.length);
      }
      return documents.join('\n');
    },
  };
}

function planBackupFile(stories: ExportStory[], exportedAt: Date): FilePlan {
  return {
    format: 'json',
    title: getCombinedTitle(stories, exportedAt),
    createContent: async () => createBackup(stories, exportedAt),
  };
}

function planBookFile(format: 'word' | 'epub', { records }: ExportStory, exportedAt: Date): FilePlan {
  return {
    format,
    title: records.story.entity.title,
    async createContent() {
      const manuscript = createManuscript(getStoryContent(records));
      return format === 'word' ? createWordDocument(manuscript) : createEpub(manuscript, exportedAt);
    },
  };
}

function planFiles({ stories, formats }: ExportRequest, exportedAt: Date): FilePlan[] {
  const activeStories = stories.filter(({ records }) => records.story.entity.deletedAt === null);
  return formats.flatMap(format => {
    switch (format) {
      case 'markdown':
        return activeStories.length === 0 ? [] : planMarkdownFile(activeStories, exportedAt);
      case 'json':
        return stories.length === 0 ? [] : planBackupFile(stories, exportedAt);
      case 'word':
      case 'epub':
        return activeStories
          .filter(({ records }) => getStoryContent(records).chapters.length > 0)
          .map(story => planBookFile(format, story, exportedAt));
    }
  });
}

export function countExportFiles(request: ExportRequest): number {
  return planFiles(request, new Date()).length;
}

/** Creates one Markdown and one JSON file for all of `stories`, and one Word and one EPUB file for each with a chapter. */
export async function createExportFiles(request: ExportRequest): Promise<ExportFile[]> {
  const plans = planFiles(request, new Date());
  const files: ExportFile[] = [];
  const reportProgress = (fileFraction: number): Promise<void> => {
    request.onProgress?.((files.length + fileFraction) / plans.length);
    return yieldToEventLoop();
  };

  for (const plan of plans) {
    await reportProgress(0);
    const { extension, mimeType } = FILE_TYPES[plan.format];
    const usedNames = files.map(file => file.name);
    const content = await plan.createContent(reportProgress);
    files.push({ name: createFileName(plan.title, extension, usedNames), mimeType, content });
  }
  request.onProgress?.(1);
  return files;
}
