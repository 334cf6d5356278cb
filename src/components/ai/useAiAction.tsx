import { useNavigation } from '@react-navigation/native';

import { hasCredits } from '../../ai/credits';
import { findInputProblem } from '../../ai/inputChecks';
import { useSheet } from '../../context/SheetContext';
import { useStores } from '../../context/StoresContext';
import type { AiTarget } from '../../domain/aiReview';
import { findStoryContent } from '../../domain/storyContent';
import { useToast } from '../../hooks/useToast';
import { getAccount } from '../../store/actions/sessionActions';
import { getStoryState, updateStoryState } from '../../store/actions/storyActions';
import { isAccountStory } from '../../sync/syncQueue';
import { AiConsentSheet } from './AiConsentSheet';
import { AiMessageSheet } from './AiSheets';
import { useAiRequest } from './useAiRequest';
import { useSaveToAccount } from './useSaveToAccount';

/** Returns a function that checks the balance, the input and consent, in that order, and then sends the request. */
export function useAiAction(): (target: AiTarget) => void {
  const stores = useStores();
  const navigation = useNavigation();
  const { showSheet } = useSheet();
  const { showErrorToast } = useToast();
  const saveToAccount = useSaveToAccount();
  const sendRequest = useAiRequest(openPaywall);

  function openPaywall(target: AiTarget): void {
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      if (hasCredits(getAccount(stores))) {
        runAction(target);
      }
    });
    navigation.navigate('Paywall', { cause: 'ai' });
  }

  /** `shouldSaveToAccount` is what the sheet asked, since another device can turn sync off while it is open. */
  function continueWithConsent(target: AiTarget, shouldSaveToAccount: boolean): void {
    updateStoryState(stores, target.storyId, { hasAiConsent: true });
    if (shouldSaveToAccount) {
      saveToAccount(target).then(runAction, () =>
        showErrorToast('Couldn’t save this story to your account. Please try again.'),
      );
    } else {
      runAction(target);
    }
  }

  function runAction(target: AiTarget): void {
    stores.editors.flushEditors();
    const content = findStoryContent(stores.library.store.getState(), target.storyId);
    if (!content) {
      return;
    }
    const account = getAccount(stores);
    const inputProblem = findInputProblem(content, target);
    const isDeviceOnly = !account || !isAccountStory(stores, account.uid, target.storyId);

    if (!hasCredits(account)) {
      openPaywall(target);
    } else if (inputProblem) {
      showSheet(<AiMessageSheet {...inputProblem} />);
    } else if (isDeviceOnly || !getStoryState(stores, target.storyId).hasAiConsent) {
      showSheet(
        <AiConsentSheet isDeviceOnly={isDeviceOnly} onConsent={() => continueWithConsent(target, isDeviceOnly)} />,
      );
    } else {
      sendRequest({ content, target });
    }
  }

  return runAction;
}
