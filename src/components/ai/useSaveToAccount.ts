import { CommonActions, useNavigation } from '@react-navigation/native';

import { useStores } from '../../context/StoresContext';
import type { AiTarget } from '../../domain/aiReview';
import type { IdMap } from '../../store/actions/copyActions';
import { enableStorySync } from '../../store/actions/syncActions';

/** Returns the new value of each field of `fields` that holds a replaced id. */
function getChangedIds(fields: object, newIds: IdMap): Record<string, string | undefined> {
  const changedEntries = Object.entries(fields).filter(([, value]) => newIds.has(value));
  return Object.fromEntries(changedEntries.map(([name, oldId]) => [name, newIds.get(oldId)]));
}

/**
 * Returns a function that puts the target's story in the account. If that gives the story new ids, the open routes
 * and the returned target have them.
 */
export function useSaveToAccount(): (target: AiTarget) => Promise<AiTarget> {
  const stores = useStores();
  const navigation = useNavigation();

  function updateRoutes(newIds: IdMap): void {
    for (const { key, params = {} } of navigation.getState()?.routes ?? []) {
      const changedIds = getChangedIds(params, newIds);
      if (Object.keys(changedIds).length > 0) {
        navigation.dispatch({ ...CommonActions.setParams(changedIds), source: key });
      }
    }
  }

  return async target => {
    const newIds = await enableStorySync(stores, target.storyId, updateRoutes);
    return { ...target, ...getChangedIds(target, newIds) };
  };
}
