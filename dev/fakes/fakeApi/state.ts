import { v4 as createUuid } from 'uuid';

import type { AiOutcome } from '../../../server/dev/fakeAiResults';
import type { ApiSchemas } from '../../../src/api/types';

export type StoredRecord = Omit<ApiSchemas['SyncRecord'], 'isFromSameDevice'> & { deviceId: string };

export interface FakeUser {
  email: string;
  account: ApiSchemas['Account'];
  syncCounter: number;
  /** By entity id, in the order of their versions. */
  records: Map<string, StoredRecord>;
}

export interface FakeSession {
  token: string;
  deviceId: string;
  user: FakeUser;
}

export interface FakeState {
  usersByEmail: Map<string, FakeUser>;
  sessionsByToken: Map<string, FakeSession>;
  codesByEmail: Map<string, { code: string; expiresAt: number; attemptCount: number }>;
  purchaseIdsByReceipt: Map<string, string>;
  lastSignInCode: string | null;
  epoch: string;
  pageSize: number;
  aiOutcome: AiOutcome;
  remoteConfig: ApiSchemas['RemoteConfig'];
}

export function createFakeState(): FakeState {
  return {
    usersByEmail: new Map(),
    sessionsByToken: new Map(),
    codesByEmail: new Map(),
    purchaseIdsByReceipt: new Map(),
    lastSignInCode: null,
    epoch: createUuid(),
    pageSize: 500,
    aiOutcome: 'success',
    remoteConfig: { addedQuestions: [], updatedQuestions: [], retiredQuestionIds: [] },
  };
}
