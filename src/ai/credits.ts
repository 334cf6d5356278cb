import { format } from 'date-fns/format';

import type { Account } from '../domain/account';
import { formatNumber } from '../domain/format';

type Credits = Pick<Account, 'planCredits' | 'planRenewsAt' | 'freeCredits' | 'packCredits'>;

export function countCredits({ planCredits, freeCredits, packCredits }: Credits): number {
  return planCredits + freeCredits + packCredits;
}

export function hasCredits(account: Credits | null): boolean {
  return account !== null && countCredits(account) > 0;
}

/** Names the sources in the order they are spent, for example "96 in your plan until 9 Feb · 2 free · 20 extra". */
export function describeCredits({ planCredits, planRenewsAt, freeCredits, packCredits }: Credits): string {
  const sources = [
    planRenewsAt !== null && `${formatNumber(planCredits)} in your plan until ${format(planRenewsAt, 'd MMM')}`,
    freeCredits > 0 && `${formatNumber(freeCredits)} free`,
    packCredits > 0 && `${formatNumber(packCredits)} extra`,
  ];
  return sources.filter(Boolean).join(' · ') || 'Everything else works without them';
}
