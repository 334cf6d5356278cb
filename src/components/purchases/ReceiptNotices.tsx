import type { ReactElement } from 'react';

import { getReceiptProblem, type Purchase, type ReceiptProblem } from '../../domain/purchase';
import { useAccount } from '../../hooks/useAccount';
import { Notice } from '../common';
import { PRODUCT_LABELS } from './productLabels';
import { useIsBuying } from './useCheckout';

const PROBLEM_MESSAGES: Record<ReceiptProblem, string> = {
  unsent: 'is paid for and will be added to your account as soon as possible. There’s no need to buy it again.',
  purchase_invalid:
    'hasn’t been confirmed by the app store. Your receipt is kept: try Restore purchases a little later.',
  purchase_owned_by_another_account: 'belongs to another Quillstep account, so it can’t be added to this one.',
};

export interface ReceiptNoticesProps {
  purchases: Purchase[];
}

/** Explains each of `purchases` that the signed-in account does not hold. */
export function ReceiptNotices({ purchases }: ReceiptNoticesProps): ReactElement | null {
  const account = useAccount();
  const isBuying = useIsBuying();
  if (!account || isBuying) {
    return null;
  }
  return (
    <>
      {purchases.map(purchase => {
        const problem = getReceiptProblem(purchase, account.uid);
        return (
          problem && (
            <Notice
              key={purchase.id}
              icon="receipt-outline"
              tone={problem === 'unsent' ? 'primary' : 'warning'}
              message={`“${PRODUCT_LABELS[purchase.productId].title}” ${PROBLEM_MESSAGES[problem]}`}
            />
          )
        );
      })}
    </>
  );
}
