import { addMonths } from 'date-fns/addMonths';
import { v4 as createUuid } from 'uuid';

import type { ApiSchemas } from '../../../src/api/types';
import { isAiPack, isAssignable } from '../../../src/domain/purchase';
import { createApiError, type FakeRequest, type FakeRoutes } from './routing';

function grantPurchase(account: ApiSchemas['Account'], purchase: ApiSchemas['Purchase']): void {
  const { productId } = purchase;
  account.purchases.push(purchase);
  if (productId === 'ai_monthly') {
    const planRenewsAt = addMonths(Date.now(), 1).toISOString();
    Object.assign(account, { planActive: true, planCredits: 100, planRenewsAt });
  } else if (isAiPack(productId)) {
    account.packCredits += productId === 'ai_pack_20' ? 20 : 100;
  } else if (productId === 'story_slot') {
    const slotCount = account.purchases.filter(other => other.productId === productId).length;
    account.entitlements.push(`${productId}_${slotCount}`);
  } else if (!account.entitlements.includes(productId)) {
    account.entitlements.push(productId);
  }
}

export const purchaseRoutes: FakeRoutes = {
  'POST /purchases': ({
    state,
    session,
    body: { productId, receipt, storyId },
  }: FakeRequest<ApiSchemas['RecordPurchaseRequest']>): ApiSchemas['RecordPurchaseResponse'] => {
    const { account } = session.user;
    if (!receipt.startsWith('fake-')) {
      throw createApiError(422, 'purchase_invalid');
    }
    const purchaseId = state.purchaseIdsByReceipt.get(receipt) ?? createUuid();
    if (!state.purchaseIdsByReceipt.has(receipt)) {
      state.purchaseIdsByReceipt.set(receipt, purchaseId);
      grantPurchase(account, { purchaseId, productId, storyId: isAssignable(productId) ? storyId : null });
    } else if (!account.purchases.some(purchase => purchase.purchaseId === purchaseId)) {
      throw createApiError(409, 'purchase_owned_by_another_account');
    }
    return { purchaseId, account };
  },

  'PATCH /purchases/:id': ({ session, pathId, body }: FakeRequest<ApiSchemas['AssignPurchaseRequest']>) => {
    const { account } = session.user;
    const purchase = account.purchases.find(({ purchaseId }) => purchaseId === pathId);
    if (!purchase) {
      throw createApiError(404, 'not_found');
    }
    if (!isAssignable(purchase.productId)) {
      throw createApiError(422, 'purchase_not_assignable');
    }
    purchase.storyId = body.storyId;
    return account;
  },
};
