/** Covers every HTTP request of one verification. */
export const STORE_TIMEOUT_MS = 10_000;

/** A reply that says nothing about the purchase. `status` is logged. */
class StoreResponseError extends Error {
  constructor(readonly status: number) {
    super(`The store returned status ${status}`);
  }
}

export interface StoreResponse {
  status: number;
  /** Undefined when the body is not JSON, as in Apple's 401. */
  body: unknown;
}

export async function sendStoreRequest(url: string, options: RequestInit): Promise<StoreResponse> {
  const response = await fetch(url, options);
  return { status: response.status, body: await response.json().catch(() => undefined) };
}

export function getSuccessBody({ status, body }: StoreResponse): unknown {
  if (status !== 200) {
    throw new StoreResponseError(status);
  }
  return body;
}
