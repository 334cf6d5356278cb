import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Screen, ScreenHeader } from '../components/common';
import { ReferralOffer } from '../components/referrals/ReferralOffer';
import { CodeStep } from '../components/signIn/CodeStep';
import { EmailStep } from '../components/signIn/EmailStep';
import { useStores } from '../context/StoresContext';
import { useSetting } from '../hooks/useSetting';
import type { RootScreenProps } from '../navigation/routes';

export function SignInScreen({ route, navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { session } = useStores();
  const isAiHidden = useSetting('isAiHidden');
  const [step, setStep] = useState<'email' | 'code' | 'referral'>('email');
  const [email, setEmail] = useState(session.store.getState().email);

  function handleCodeSent(enteredEmail: string): void {
    setEmail(enteredEmail);
    setStep('code');
  }

  function handleSignedIn({ isNewAccount }: { isNewAccount: boolean }): void {
    Keyboard.dismiss();
    if (isNewAccount && !isAiHidden) {
      setStep('referral');
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <ScreenHeader title={step === 'referral' ? 'Signed in' : 'Sign in'} />
      {step === 'email' && (
        <EmailStep
          initialEmail={email}
          isSessionExpired={route.params?.isSessionExpired ?? false}
          onCodeSent={handleCodeSent}
        />
      )}
      {step === 'code' && <CodeStep email={email} onChangeEmail={() => setStep('email')} onSignedIn={handleSignedIn} />}
      {step === 'referral' && <ReferralOffer onDone={navigation.goBack} />}
    </Screen>
  );
}
