import type { ReactElement } from 'react';

import { useSheet } from '../../context/SheetContext';
import { REFERRAL_CREDITS } from '../../domain/referralCode';
import { Button, TextField } from '../common';
import { Sheet } from '../sheets';
import { useReferralForm } from './useReferralForm';

export function FriendCodeSheet(): ReactElement {
  const { fieldProps, submitButtonProps } = useReferralForm(useSheet().closeSheet);
  return (
    <Sheet
      title="Enter a friend’s code"
      message={`You each get ${REFERRAL_CREDITS} AI requests.`}
      isScrimDisabled={fieldProps.value !== ''}
    >
      <TextField autoFocus {...fieldProps} />
      <Button {...submitButtonProps} />
    </Sheet>
  );
}
