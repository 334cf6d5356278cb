/** Why a version was kept. Every reason but `routine` and `conflict` names the change that followed it. */
export type VersionReason = 'routine' | 'deletion' | 'restore' | 'correction' | 'sync' | 'conflict';

export interface VersionInfo {
  /** Milliseconds since the epoch; unique among the versions of one entity. */
  createdAt: number;
  reason: VersionReason;
}

export interface TextVersion extends VersionInfo {
  text: string;
}

export const ROUTINE_VERSION_INTERVAL_MS = 5 * 60_000;

const DAY_MS = 24 * 60 * 60_000;
const DAILY_RETENTION_MS = 30 * DAY_MS;
const LARGE_DELETION_LENGTH = 200;
const MIN_DELETION_LENGTH = 20;

// These versions can hold the only copy of a passage.
const PERMANENT_REASONS: VersionReason[] = ['conflict', 'deletion'];

export function isLargeRemoval(removedLength: number, totalLength: number): boolean {
  return removedLength >= Math.min(LARGE_DELETION_LENGTH, Math.max(MIN_DELETION_LENGTH, totalLength / 2));
}

/** Whether the span of `previousText` between the common prefix and suffix is large, even if it was typed over. */
export function isLargeDeletion(previousText: string, nextText: string): boolean {
  const sharedLength = Math.min(previousText.length, nextText.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && previousText[prefixLength] === nextText[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    previousText[previousText.length - suffixLength - 1] === nextText[nextText.length - suffixLength - 1]
  ) {
    suffixLength += 1;
  }
  return isLargeRemoval(previousText.length - prefixLength - suffixLength, previousText.length);
}

/**
 * Selects from `versions` (newest first) those to remove: everything from the last day stays, then the
 * newest of each day for 30 days, then the newest of each week.
 */
export function selectVersionsToPrune(versions: VersionInfo[], now: number): VersionInfo[] {
  const retainedPeriods = new Set<string>();
  return versions.filter(({ createdAt, reason }) => {
    const age = now - createdAt;
    if (age <= DAY_MS || PERMANENT_REASONS.includes(reason)) {
      return false;
    }
    const dayIndex = Math.floor(createdAt / DAY_MS);
    const period = age <= DAILY_RETENTION_MS ? `day ${dayIndex}` : `week ${Math.floor(dayIndex / 7)}`;
    const isRedundant = retainedPeriods.has(period);
    retainedPeriods.add(period);
    return isRedundant;
  });
}
