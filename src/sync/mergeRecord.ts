import isEqual from 'fast-deep-equal';

import type { Answer, Chapter, Entity } from '../domain/entities';
import { isLargeDeletion, type VersionReason } from '../domain/history';
import { type ConflictingDraft, type EntityRecord, getRecordText } from '../domain/records';
import { isBlank } from '../domain/text';

export interface MergeResult {
  record: EntityRecord;
  /** The remote side of an answer that both devices changed. The caller stores it under a new id. */
  secondAnswer?: Answer;
  /** The texts that `record` displaces, for History. */
  displacedTexts: { text: string; reason: VersionReason }[];
}

interface Sides<T extends Entity> {
  base: T | undefined;
  local: T;
  remote: T;
  isFromSameDevice: boolean;
}

interface MergedContent {
  entity: Entity;
  secondAnswer?: Answer;
  conflictingDraft?: ConflictingDraft;
}

/** Names the side that made `field` differ. With no `base`, that is both. */
function findChangedSide<T extends Entity>(sides: Sides<T>, field: keyof T): 'neither' | 'local' | 'remote' | 'both' {
  const { base, local, remote, isFromSameDevice } = sides;
  if (isEqual(local[field], remote[field])) {
    return 'neither';
  }
  if (isFromSameDevice || (base && isEqual(remote[field], base[field]))) {
    return 'local';
  }
  return base && isEqual(local[field], base[field]) ? 'remote' : 'both';
}

function mergeFields<T extends Entity>(sides: Sides<T>): T {
  const { local, remote } = sides;
  const entity = { ...local };
  for (const field of Object.keys(remote) as (keyof T)[]) {
    if (findChangedSide(sides, field) === 'remote') {
      entity[field] = remote[field];
    }
  }
  if (findChangedSide(sides, 'deletedAt') === 'both') {
    entity.deletedAt = local.deletedAt ?? remote.deletedAt;
  }
  return entity;
}

/**
 * Returns the side whose text is kept when exactly one side is purged. An edit or a restore cancels the purge,
 * even one from this device, which may have pushed another device's text and been killed before storing it.
 */
function resolvePurge<T extends Answer | Chapter>(
  { base, local, remote }: Sides<T>,
  merged: T,
  textField: keyof T,
): T | undefined {
  if (Boolean(local.purgedAt) === Boolean(remote.purgedAt)) {
    return undefined;
  }
  const [purged, unpurged]: [T, T] = local.purgedAt ? [local, remote] : [remote, local];
  const isRestored = merged.deletedAt === null;
  const isEdited = !base || unpurged[textField] !== base[textField];
  return isRestored || isEdited ? unpurged : purged;
}

function mergeAnswers(sides: Sides<Answer>): MergedContent {
  const { remote } = sides;
  const entity = mergeFields(sides);
  const keptSide = resolvePurge(sides, entity, 'text');
  if (keptSide) {
    return { entity: { ...entity, text: keptSide.text, purgedAt: keptSide.purgedAt } };
  }
  if (findChangedSide(sides, 'text') === 'both' && !isBlank(remote.text)) {
    return { entity, secondAnswer: { ...remote, createdAt: remote.updatedAt, deletedAt: entity.deletedAt } };
  }
  return { entity };
}

function mergeChapters(sides: Sides<Chapter>, previousConflict: ConflictingDraft | undefined): MergedContent {
  const { local, remote } = sides;
  const changedSide = findChangedSide(sides, 'draft');
  const fields = mergeFields(sides);
  const keptSide = resolvePurge(sides, fields, 'draft');
  const { draft, wordCount, purgedAt } = keptSide ?? (changedSide === 'remote' ? remote : local);
  const entity = { ...fields, draft, wordCount, purgedAt };
  if (changedSide === 'both' && !keptSide) {
    return { entity, conflictingDraft: { text: remote.draft, updatedAt: remote.updatedAt } };
  }
  return { entity, conflictingDraft: changedSide === 'local' ? previousConflict : undefined };
}

function mergeContent(local: EntityRecord, remote: Entity, isFromSameDevice: boolean): MergedContent {
  const sides = { base: local.baseEntity, local: local.entity, remote, isFromSameDevice };
  switch (local.entityType) {
    case 'answer':
      return mergeAnswers(sides as Sides<Answer>);
    case 'chapter':
      return mergeChapters(sides as Sides<Chapter>, local.conflictingDraft);
    default:
      return { entity: mergeFields(sides) };
  }
}

export function getConflictingDraft(record: EntityRecord | undefined): ConflictingDraft | undefined {
  return record?.entityType === 'chapter' ? record.conflictingDraft : undefined;
}

/** Merges the server's record into the device's. Returns undefined when the device's is already as new. */
export function mergeRecord(
  local: EntityRecord | undefined,
  remote: EntityRecord,
  isFromSameDevice: boolean,
): MergeResult | undefined {
  if (!local) {
    return { record: remote, displacedTexts: [] };
  }
  if (remote.version <= local.version) {
    return undefined;
  }
  const content: MergedContent = local.dirty ? mergeContent(local, remote.entity, isFromSameDevice) : remote;
  const { entity, secondAnswer } = content;
  // A conflict would keep a deletion from being pushed.
  const conflictingDraft = entity.deletedAt ? undefined : content.conflictingDraft;
  const isSynced = isEqual({ ...entity, updatedAt: remote.entity.updatedAt }, remote.entity);
  const record = isSynced
    ? remote
    : ({ ...remote, entity, conflictingDraft, baseEntity: remote.entity, dirty: true } as EntityRecord);

  const mergedText = getRecordText(record);
  const keptTexts = [mergedText, conflictingDraft?.text, secondAnswer?.text];
  const conflictingTexts = [getConflictingDraft(local)?.text, content.conflictingDraft?.text];
  const inputTexts = new Set([getConflictingDraft(local)?.text ?? '', getRecordText(local), getRecordText(remote)]);

  function getReason(text: string): VersionReason {
    if (conflictingTexts.includes(text)) {
      return 'conflict';
    }
    return isLargeDeletion(text, mergedText) ? 'deletion' : 'sync';
  }

  const displacedTexts = [...inputTexts]
    .filter(text => !keptTexts.some(keptText => keptText?.includes(text)))
    .map(text => ({ text, reason: getReason(text) }));
  return { record, secondAnswer, displacedTexts };
}
