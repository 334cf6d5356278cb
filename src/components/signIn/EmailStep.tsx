import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { authAPI } from '../../api/authAPI';
import { useApiClient } from '../../hooks/useApiClient';
import { Button, Caption, LegalLinks, ScreenBody, TextField } from '../common';
import { describeSignInFailure, emailFormSchema } from './signInInput';
import { StepHeading } from './StepHeading';

export interface EmailStepProps {
  initialEmail: string;
  isSessionExpired: boolean;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, isSessionExpired, onCodeSent }: EmailStepProps): ReactElement {
  const client = useApiClient();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(emailFormSchema),
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const codeRequest = useMutation({
    mutationFn: (email: string) => authAPI.requestCode(client, email),
    onSuccess: (_reply, email) => onCodeSent(email),
    onError: error => setError('email', { message: describeSignInFailure(error) }),
  });

  const submitForm = handleSubmit(({ email }) => {
    // A second request would replace the code that the first one sends.
    if (!codeRequest.isPending) {
      codeRequest.mutate(email);
    }
  });

  return (
    <ScreenBody>
      <StepHeading icon="person-outline" title={isSessionExpired ? 'Please sign in again' : 'What’s your email?'}>
        {isSessionExpired
          ? 'You’ve been signed out. Your writing is saved on this device, and will sync once you’re back in.'
          : 'We’ll send you a code, so there’s no password to remember. If you’re new, this makes your free account.'}
      </StepHeading>
      <TextField
        ref={field.ref}
        label="Email address"
        placeholder="name@example.com"
        value={field.value}
        // An expired session can open this screen mid-sentence, and the next keystrokes must not edit the address.
        autoFocus={!isSessionExpired}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
      />
      <Button className="mt-2" label="Email me a code" isLoading={codeRequest.isPending} onPress={submitForm} />
      <Caption className="px-1 pt-2 text-center">
        We use your address only to send the code. You choose which stories to sync.
      </Caption>
      <LegalLinks />
    </ScreenBody>
  );
}
