import { countWords } from '../../domain/countWords';
import type { VersionReason } from '../../domain/history';
import { getRecordText } from '../../domain/records';
import { joinPassages } from '../../domain/text';
import type { Stores } from '../stores';
import { updateEntity } from './entityActions';

/** Returns an answer's text or a chapter's draft, including what was typed since the last autosave. */
export function readLatestText(stores: Stores, entityId: string): string {
  stores.editors.flushEditors();
  return getRecordText(stores.library.getRecord(entityId));
}

/** Sets an answer's text or a chapter's draft. The caller keeps any History version. */
export function writeText(stores: Stores, entityId: string, text: string): void {
  if (stores.library.getRecord(entityId)?.entityType === 'chapter') {
    updateEntity(stores, 'chapter', entityId, { draft: text, wordCount: countWords(text) });
  } else {
    updateEntity(stores, 'answer', entityId, { text });
  }
}

/** Replaces text from outside its editor, and keeps the current text in History. */
export function replaceText(stores: Stores, entityId: string, text: string, reason: VersionReason): void {
  const currentText = readLatestText(stores, entityId);
  if (currentText !== text) {
    stores.history.addVersion(entityId, currentText, reason);
    writeText(stores, entityId, text);
  }
}

export function appendToDraft(stores: Stores, chapterId: string, passages: string[]): void {
  writeText(stores, chapterId, joinPassages([readLatestText(stores, chapterId), ...passages]));
}
