import type { ReactElement } from 'react';

import { REFERRAL_CREDITS } from '../../domain/referralCode';
import { Button, ScreenBody, ScreenFooter, TextField } from '../common';
import { StepHeading } from '../signIn/StepHeading';
import { useReferralForm } from './useReferralForm';

export interface ReferralOfferProps {
  /** Called after a code is claimed or the offer is declined. */
  onDone(): void;
}

/** The last step of a new account's sign-in. */
export function ReferralOffer({ onDone }: ReferralOfferProps): ReactElement {
  const { fieldProps, submitButtonProps } = useReferralForm(onDone);
  return (
    <>
      <ScreenBody>
        <StepHeading icon="gift-outline" title="Did a friend invite you?">
          {`Enter their code and you each get ${REFERRAL_CREDITS} more AI requests. You can also do this later, in Account.`}
        </StepHeading>
        <TextField {...fieldProps} />
      </ScreenBody>
      <ScreenFooter>
        <Button {...submitButtonProps} />
        <Button variant="text" size="small" label="Not now" onPress={onDone} />
      </ScreenFooter>
    </>
  );
}
