import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { describeFailure, type FailureMessages } from '../../api/failures';
import { referralsAPI } from '../../api/referralsAPI';
import { useStores } from '../../context/StoresContext';
import { REFERRAL_CREDITS, referralCodeSchema } from '../../domain/referralCode';
import { useApiClient } from '../../hooks/useApiClient';
import { useRefreshAccount } from '../../hooks/useRefreshAccount';
import { useToast } from '../../hooks/useToast';
import { storeAccount } from '../../store/actions/sessionActions';
import type { ButtonProps, TextFieldProps } from '../common';

const FAILURE_MESSAGES: FailureMessages = {
  unknown_referral_code: 'We don’t recognise that code. Check it with your friend.',
  self_referral: 'That’s your own code. Enter one that a friend sent you.',
  already_referred: 'You’ve already used a friend’s code. Each account can use one.',
};

export interface ReferralForm {
  fieldProps: TextFieldProps;
  submitButtonProps: ButtonProps;
}

/** The form that claims a friend's code. `onClaimed` is not called once the form has unmounted. */
export function useReferralForm(onClaimed: () => void): ReferralForm {
  const stores = useStores();
  const client = useApiClient();
  const refreshAccount = useRefreshAccount();
  const { showToast } = useToast();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(z.object({ code: referralCodeSchema })),
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  const { mutate: claimCode, isPending } = useMutation({
    mutationFn: (code: string) => referralsAPI.claimReferral(client, { code }),
    onSuccess(account) {
      storeAccount(stores, account);
      showToast(`You and your friend each got ${REFERRAL_CREDITS} AI requests`);
    },
    onError(error) {
      setError('code', { message: describeFailure(error, FAILURE_MESSAGES) });
      // The claim may have succeeded with its reply lost, or on another device.
      refreshAccount();
    },
  });

  const submitForm = handleSubmit(({ code }) => {
    if (!isPending) {
      claimCode(code, { onSuccess: () => onClaimed() });
    }
  });

  return {
    fieldProps: {
      ref: field.ref,
      label: 'Friend’s code',
      value: field.value,
      error: fieldState.error?.message,
      autoCapitalize: 'characters',
      autoComplete: 'off',
      autoCorrect: false,
      returnKeyType: 'done',
      submitBehavior: 'submit',
      onChangeText: field.onChange,
      onSubmitEditing: () => submitForm(),
    },
    submitButtonProps: { label: 'Use this code', isLoading: isPending, onPress: submitForm },
  };
}
