import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { countCredits, describeCredits } from '../../ai/credits';
import type { Account } from '../../domain/account';
import { formatCount } from '../../domain/format';
import { useAccount } from '../../hooks/useAccount';
import { useRefreshAccount } from '../../hooks/useRefreshAccount';
import { useSetting } from '../../hooks/useSetting';
import { AppText, Button, Caption, Card, IconTile, TextColumn, WrappingRow } from '../common';
import { InviteCard } from '../referrals/InviteCard';

interface BalanceCardProps {
  account: Account;
}

function BalanceCard({ account }: BalanceCardProps): ReactElement {
  const { navigate } = useNavigation();
  const refreshAccount = useRefreshAccount();

  // A friend's claim or another device can change the balance at any time.
  useFocusEffect(
    useCallback(() => {
      refreshAccount();
    }, [refreshAccount]),
  );

  return (
    <Card>
      <WrappingRow>
        <IconTile symbol="sparkles" />
        <TextColumn className="grow-[100] pl-1">
          <AppText variant="heading">{formatCount(countCredits(account), 'AI request')}</AppText>
          <Caption>{describeCredits(account)}</Caption>
        </TextColumn>
        <Button
          variant="tonal"
          size="small"
          label="Get more"
          className="grow"
          onPress={() => navigate('Paywall', { cause: 'ai' })}
        />
      </WrappingRow>
    </Card>
  );
}

export function AiSection(): ReactElement | null {
  const account = useAccount();
  const isAiHidden = useSetting('isAiHidden');
  if (!account || isAiHidden) {
    return null;
  }
  return (
    <>
      <BalanceCard account={account} />
      <InviteCard account={account} />
    </>
  );
}
