import {
  MAX_ACCOUNT_BYTES,
  MAX_ENTITIES_PER_STORY,
  MAX_MOMENT_TITLE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_QUESTION_LENGTH,
  MAX_SYNCED_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import type { ColorName } from '../../constants/theme';
import { formatCount, formatNumber } from '../../domain/format';
import type { ChildType } from '../../domain/storyLimits';
import type { StorySyncState } from '../../sync/storySyncState';
import type { BlockingReason } from '../../sync/syncQueue';
import type { IconName } from '../common';

function describeCountLimit(childType: ChildType): string {
  return `A story can sync up to ${formatCount(MAX_ENTITIES_PER_STORY[childType], childType)}.`;
}

const REFUSAL_MESSAGE = 'Your account couldn’t accept the latest change.';

export const REJECTION_MESSAGES: Record<Exclude<BlockingReason, 'conflict'>, string> = {
  text_too_long: `An answer or chapter can sync up to ${formatNumber(MAX_SYNCED_TEXT_LENGTH)} characters.`,
  title_too_long: `A title can sync up to ${MAX_TITLE_LENGTH} characters, and a moment up to ${MAX_MOMENT_TITLE_LENGTH}.`,
  name_too_long: `A name can sync up to ${MAX_NAME_LENGTH} characters.`,
  question_too_long: `A question can sync up to ${MAX_QUESTION_LENGTH} characters.`,
  too_many_answers: describeCountLimit('answer'),
  too_many_moments: describeCountLimit('moment'),
  too_many_chapters: describeCountLimit('chapter'),
  account_quota_exceeded: `Your account has reached its limit of ${MAX_ACCOUNT_BYTES / 1_000_000} MB of writing.`,
  story_removed: 'This story was removed from your account on another device.',
  invalid_change: REFUSAL_MESSAGE,
  duplicate_change: REFUSAL_MESSAGE,
};

interface SyncStateLabel {
  text: string;
  icon: IconName;
  color: ColorName;
}

export function describeSyncState(state: StorySyncState): SyncStateLabel {
  switch (state) {
    case 'deviceOnly':
      return { text: 'On this device only', icon: 'cloud-offline-outline', color: 'mutedForeground' };
    case 'signedOut':
      return { text: 'Sync paused while signed out', icon: 'pause-circle-outline', color: 'mutedForeground' };
    case 'pending':
      return { text: 'Changes waiting to sync', icon: 'cloud-upload-outline', color: 'mutedForeground' };
    case 'synced':
      return { text: 'Saved to your account', icon: 'cloud-done-outline', color: 'mutedForeground' };
    case 'conflict':
      return { text: 'A chapter has two versions', icon: 'copy-outline', color: 'warning' };
    default:
      return { text: `Not fully synced. ${REJECTION_MESSAGES[state]}`, icon: 'alert-circle-outline', color: 'warning' };
  }
}
