import { randomUUID } from 'node:crypto';

export async function fetchAccount(client) {
  return (await client.http.get('/account').expect(200)).body;
}

export function postPurchase(client, productId, overrides = {}) {
  return client.http
    .post('/purchases')
    .send({ store: 'apple', productId, receipt: `fake-${randomUUID()}`, storyId: null, ...overrides });
}

export function countByStatus(responses) {
  const countsByStatus = {};
  for (const { status } of responses) {
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
}
