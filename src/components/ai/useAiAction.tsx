import { useNavigation } from '@react-navigation/native';

import { hasCredits } from '../../ai/credits';
import { findInputProblem } from '../../ai/inputChecks';
import { useSheet } from '../../context/SheetContext';
import { useStores } from '../../context/StoresContext';
import type { AiTarget } from '../../domain/aiReview';
import { findStoryContent } from '../../domain/storyContent';
import { useToast } from '../../hooks/useToast';
import { getAccount } from '../../store/actions/sessionActions';
import { getStoryState } from '../../store/actions/storyActions';
import { isAccountStory } from '../../sync/syncQueue';
import { AiConsentSheet } from './AiConsentSheet';
import { AiMessageSheet } from './AiSheets';
import { useAiRequest } from './useAiRequest';
import { useGrantConsent } from './useGrantConsent';

/** Returns a function that checks the balance, the input and consent, in that order, and then sends the request. */
export function useAiAction(): (target: AiTarget) => void {
  const stores = useStores();
  const navigation = useNavigation();
  const { showSheet } = useSheet();
  const { showErrorToast } = useToast();
  const grantConsent = useGrantConsent();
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

  function continueWithConsent(target: AiTarget): void {
    grantConsent(target).then(runAction, () =>
      showErrorToast('Couldn’t save this story to your account. Please try again.'),
    );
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
      showSheet(<AiConsentSheet isDeviceOnly={isDeviceOnly} onConsent={() => continueWithConsent(target)} />);
    } else {
      sendRequest({ content, target });
    }
  }

  return runAction;
}
