import { z } from 'zod';

import {
  isLargeDeletion,
  isLargeRemoval,
  ROUTINE_VERSION_INTERVAL_MS,
  selectVersionsToPrune,
  type TextVersion,
  type VersionInfo,
  type VersionReason,
} from '../domain/history';
import { isBlank } from '../domain/text';
import { type Database, HISTORY_TABLE } from './persistence/database';

export interface HistoryStore {
  /** Keeps `text` as a version of the entity, unless it is blank. */
  addVersion(entityId: string, text: string, reason: VersionReason): void;
  /** Keeps a version if a typed change calls for one. */
  recordEdit(entityId: string, previousText: string, nextText: string): void;
  hasVersions(entityId: string): boolean;
  /** Reads the entity's versions, newest first. */
  loadVersions(entityId: string): Promise<TextVersion[]>;
  /** Stores `versions` (newest first) for an entity that has none. */
  importVersions(entityId: string, versions: TextVersion[]): void;
  removeVersions(entityId: string): void;
}

// The row id holds everything that pruning needs, so no text is read until the writer opens History.
function buildRowId(entityId: string, { createdAt, reason }: VersionInfo): string {
  return `${entityId}/${createdAt}/${reason}`;
}

function indexVersions(rowIds: string[]): Map<string, VersionInfo[]> {
  const versionsByEntity = new Map<string, VersionInfo[]>();
  for (const rowId of rowIds) {
    const [entityId, createdAt, reason] = rowId.split('/') as [string, string, VersionReason];
    const versions = versionsByEntity.get(entityId) ?? [];
    versions.push({ createdAt: Number(createdAt), reason });
    versionsByEntity.set(entityId, versions);
  }
  versionsByEntity.forEach(versions => versions.sort((first, second) => second.createdAt - first.createdAt));
  return versionsByEntity;
}

export function createHistoryStore(database: Database): HistoryStore {
  const versionsByEntity = indexVersions(database.listInitialIds(HISTORY_TABLE));
  // When each entity's text was begun, so that its first few letters do not become a version.
  const startTimes = new Map<string, number>();
  // The text before the current run of shrinking saves, such as those of a held backspace key.
  const textsBeforeShrinking = new Map<string, string>();

  const listVersions = (entityId: string): VersionInfo[] => versionsByEntity.get(entityId) ?? [];
  const getLatestTime = (entityId: string): number => listVersions(entityId)[0]?.createdAt ?? 0;

  function addVersion(entityId: string, text: string, reason: VersionReason): void {
    if (isBlank(text)) {
      return;
    }
    const now = Date.now();
    const version = { createdAt: Math.max(now, getLatestTime(entityId) + 1), reason };
    const prunedVersions = new Set(selectVersionsToPrune(listVersions(entityId), now));
    database.writeRow(HISTORY_TABLE, buildRowId(entityId, version), text);
    prunedVersions.forEach(pruned => database.removeRow(HISTORY_TABLE, buildRowId(entityId, pruned)));
    versionsByEntity.set(entityId, [version, ...listVersions(entityId).filter(kept => !prunedVersions.has(kept))]);
    textsBeforeShrinking.delete(entityId);
  }

  function recordEdit(entityId: string, previousText: string, nextText: string): void {
    if (isBlank(previousText)) {
      startTimes.set(entityId, Date.now());
    }
    const longestText = textsBeforeShrinking.get(entityId) ?? previousText;
    if (nextText.length < previousText.length) {
      textsBeforeShrinking.set(entityId, longestText);
    } else {
      textsBeforeShrinking.delete(entityId);
    }
    const elapsedTime = Date.now() - Math.max(getLatestTime(entityId), startTimes.get(entityId) ?? 0);

    if (isLargeDeletion(previousText, nextText)) {
      addVersion(entityId, longestText.includes(previousText) ? longestText : previousText, 'deletion');
    } else if (isLargeRemoval(longestText.length - nextText.length, longestText.length)) {
      addVersion(entityId, longestText, 'deletion');
    } else if (elapsedTime >= ROUTINE_VERSION_INTERVAL_MS) {
      addVersion(entityId, previousText, 'routine');
    }
  }

  return {
    addVersion,
    recordEdit,
    hasVersions: entityId => listVersions(entityId).length > 0,
    async loadVersions(entityId) {
      const versions = listVersions(entityId);
      const rowIds = versions.map(version => buildRowId(entityId, version));
      const texts = await database.readRows(HISTORY_TABLE, rowIds, z.string());
      return versions.flatMap(({ createdAt, reason }) => {
        const text = texts.get(buildRowId(entityId, { createdAt, reason }));
        return text === undefined ? [] : { createdAt, reason, text };
      });
    },
    importVersions(entityId, versions) {
      versions.forEach(version => database.writeRow(HISTORY_TABLE, buildRowId(entityId, version), version.text));
      versionsByEntity.set(
        entityId,
        versions.map(({ createdAt, reason }) => ({ createdAt, reason })),
      );
    },
    removeVersions(entityId) {
      listVersions(entityId).forEach(version => database.removeRow(HISTORY_TABLE, buildRowId(entityId, version)));
      versionsByEntity.delete(entityId);
      textsBeforeShrinking.delete(entityId);
    },
  };
}
