import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { authAPI } from '../../api/authAPI';
import { type ApiFailure, classifyFailure } from '../../api/failures';
import { useSessionContext } from '../../hooks/useSessionContext';
import { useToast } from '../../hooks/useToast';
import { signIn } from '../../sync/session';
import { AppText, Button, ScreenBody } from '../common';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { CODE_LENGTH, describeSignInFailure } from './signInInput';
import { StepHeading } from './StepHeading';

const SPENT_CODE_FAILURES: ApiFailure[] = ['expired_code', 'too_many_attempts'];

export interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
  onSignedIn(result: { isNewAccount: boolean }): void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const context = useSessionContext();
  const { showToast } = useToast();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [sentAt, setSentAt] = useState(Date.now);

  const signInRequest = useMutation({
    mutationFn: (enteredCode: string) => signIn(context, email, enteredCode),
    onError(error) {
      setErrorMessage(describeSignInFailure(error));
      if (classifyFailure(error) === 'wrong_code') {
        setCode('');
      }
    },
  });

  const codeRequest = useMutation({
    mutationFn: () => authAPI.requestCode(context.client, email),
    onSuccess() {
      signInRequest.reset();
      setCode('');
      setErrorMessage(undefined);
      setSentAt(Date.now());
      showToast('New code sent. It may be in your junk folder.');
    },
    onError: error => setErrorMessage(describeSignInFailure(error)),
  });

  function submitCode(enteredCode: string): void {
    const isComplete = enteredCode.length === CODE_LENGTH;
    setErrorMessage(isComplete ? undefined : `Enter all ${CODE_LENGTH} digits from the email.`);
    if (isComplete && !signInRequest.isPending) {
      // Unlike the mutation's own callbacks, this one does not run once the writer has left the screen.
      signInRequest.mutate(enteredCode, { onSuccess: onSignedIn });
    }
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      submitCode(nextCode);
    }
  }

  return (
    <ScreenBody>
      <StepHeading icon="mail-outline" title="Check your email">
        {`We sent a ${CODE_LENGTH}-digit code to\n`}
        <AppText variant="bodyStrong">{email}</AppText>
      </StepHeading>
      <CodeField code={code} error={errorMessage} onChange={changeCode} />
      <Button className="mt-2" label="Sign in" isLoading={signInRequest.isPending} onPress={() => submitCode(code)} />
      <View>
        <ResendButton
          sentAt={sentAt}
          isCodeSpent={SPENT_CODE_FAILURES.includes(classifyFailure(signInRequest.error))}
          isLoading={codeRequest.isPending}
          onPress={codeRequest.mutate}
        />
        <Button variant="text" size="small" label="Use a different address" onPress={onChangeEmail} />
      </View>
    </ScreenBody>
  );
}
