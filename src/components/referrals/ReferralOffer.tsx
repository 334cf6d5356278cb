import type { ReactElement } from 'react';
import { View } from 'react-native';

import { REFERRAL_CREDITS } from '../../domain/referralCode';
import { AppText, Button, IconTile, ScreenBody, ScreenFooter, TextField } from '../common';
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
        <View className="items-start gap-3 px-1 py-2">
          <IconTile symbol="gift-outline" />
          <AppText role="heading" variant="display">
            Did a friend invite you?
          </AppText>
          <AppText color="mutedForeground">
            {`Enter their code and you each get ${REFERRAL_CREDITS} more AI requests. You can also do this later, in Account.`}
          </AppText>
        </View>
        <TextField {...fieldProps} />
      </ScreenBody>
      <ScreenFooter>
        <Button {...submitButtonProps} />
        <Button variant="text" size="small" label="Not now" onPress={onDone} />
      </ScreenFooter>
    </>
  );
}
