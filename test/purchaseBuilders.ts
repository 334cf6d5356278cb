import { randomUUID } from 'node:crypto';

import { AxiosError, type AxiosResponse } from 'axios';

import type { ProductId } from '../src/domain/products';
import { type Purchase, purchaseSchema, type Receipt } from '../src/domain/purchase';

export function buildPurchase(productId: ProductId, overrides: Partial<Purchase> = {}): Purchase {
  return purchaseSchema.parse({ id: randomUUID(), productId, ...overrides });
}

export function buildReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return { store: 'apple', value: `fake-${randomUUID()}`, sentToUid: null, rejectionCode: null, ...overrides };
}

export function buildApiError(code: string): AxiosError {
  const response = { data: JSON.stringify({ code }), headers: {} } as AxiosResponse;
  return new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, undefined, null, response);
}
