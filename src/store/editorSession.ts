import { countAnswerWords } from '../domain/answers';
import { formatDateKey } from '../domain/progress';
import { type EntityRecord, getRecordText } from '../domain/records';
import { writeText } from './actions/textActions';
import type { Stores } from './stores';

/** Connects one mounted, uncontrolled text input to an answer or a chapter. */
export interface EditorSession {
  initialText: string;
  changeText(text: string): void;
  /** Saves at once and adds the typed words to Progress. */
  commitText(): void;
  /** Whether the entity's text was changed outside this input, which must then be remounted. */
  isStale(): boolean;
}

function countRecordWords(record: EntityRecord | undefined): number {
  if (record?.entityType === 'chapter') {
    return record.entity.wordCount;
  }
  return record?.entityType === 'answer' ? countAnswerWords(record.entity) : 0;
}

/** `createEntity` runs before the first save when `entityId` does not exist yet. */
export function createEditorSession(stores: Stores, entityId: string, createEntity?: () => void): EditorSession {
  const { library, history, editors, dailyWords } = stores;
  const readText = (): string => getRecordText(library.getRecord(entityId));
  const initialText = readText();
  const addedWordsByDate = new Map<string, number>();
  let savedText = initialText;
  let typedText = initialText;

  const isStale = (): boolean => readText() !== savedText;

  function saveText(): void {
    if (typedText === savedText) {
      return;
    }
    if (isStale()) {
      // A keystroke can arrive from the old native input after a merge. Neither text may be lost.
      history.addVersion(entityId, typedText, 'conflict');
      return;
    }
    if (!library.getRecord(entityId)) {
      createEntity?.();
    }
    const previousWordCount = countRecordWords(library.getRecord(entityId));
    history.recordEdit(entityId, savedText, typedText);
    savedText = typedText;
    writeText(stores, entityId, typedText);

    const addedWordCount = countRecordWords(library.getRecord(entityId)) - previousWordCount;
    if (addedWordCount > 0) {
      const date = formatDateKey(new Date());
      addedWordsByDate.set(date, (addedWordsByDate.get(date) ?? 0) + addedWordCount);
    }
  }

  return {
    initialText,
    isStale,
    changeText(text) {
      typedText = text;
      editors.scheduleSave(saveText);
    },
    commitText() {
      editors.flushEditors();
      addedWordsByDate.forEach((wordCount, date) =>
        dailyWords.setRow(date, (dailyWords.getRow(date) ?? 0) + wordCount),
      );
      addedWordsByDate.clear();
    },
  };
}
