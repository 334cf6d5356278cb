import { useStore } from 'zustand';

import { useStores } from '../context/StoresContext';
import { memoizeByIdentity } from '../domain/memoize';
import { BUNDLED_QUESTIONS } from '../questions/bank';
import { createQuestionBank, type QuestionBank } from '../questions/questionBank';
import { applyRemoteConfig } from '../questions/remoteConfig';

const getBank = memoizeByIdentity(createQuestionBank);
const selectBank = memoizeByIdentity(({ body }: { body: unknown }) =>
  getBank(applyRemoteConfig(BUNDLED_QUESTIONS, body)),
);

/** The bundled bank with the cached remote changes. Its identity changes only when those do. */
export function useQuestionBank(): QuestionBank {
  return useStore(useStores().remoteConfig.store, selectBank);
}
