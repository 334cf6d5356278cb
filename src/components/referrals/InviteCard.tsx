import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useSheet } from '../../context/SheetContext';
import type { Account } from '../../domain/account';
import { buildInvitation, formatReferralCode, REFERRAL_CREDITS } from '../../domain/referralCode';
import { useToast } from '../../hooks/useToast';
import { AppText, Button, Caption, Card, WrappingRow } from '../common';
import { FriendCodeSheet } from './FriendCodeSheet';

export interface InviteCardProps {
  account: Account;
}

export function InviteCard({ account: { referralCode, referredBy } }: InviteCardProps): ReactElement {
  const { share, links } = useServices();
  const { showSheet } = useSheet();
  const { showErrorToast } = useToast();

  function shareInvitation(): void {
    share
      .shareText(buildInvitation(referralCode, links.storeListingUrl))
      .catch(() => showErrorToast('Couldn’t open sharing. Please try again.'));
  }

  return (
    <Card>
      <View>
        <AppText role="heading" variant="bodyStrong">
          Invite a friend
        </AppText>
        <Caption>{`You each get ${REFERRAL_CREDITS} AI requests.`}</Caption>
      </View>
      <WrappingRow>
        <View className="min-h-11 max-w-full grow-[8] justify-center rounded-tile bg-background px-3 py-2">
          <AppText
            selectable
            role="note"
            aria-label={`Your code: ${[...referralCode].join(' ')}`}
            variant="bodyStrong"
            className="text-center tracking-[3px]"
          >
            {formatReferralCode(referralCode)}
          </AppText>
        </View>
        <Button size="small" icon="share-outline" label="Share" className="grow" onPress={shareInvitation} />
      </WrappingRow>
      {referredBy === null && (
        <Button
          variant="text"
          size="small"
          label="Enter a friend’s code"
          className="-my-2"
          onPress={() => showSheet(<FriendCodeSheet />)}
        />
      )}
    </Card>
  );
}
