import { and, eq, lt, sql, type SQL } from 'drizzle-orm';

import { lockAccount } from '../accounts/queries';
import type { AccountRow } from '../accounts/tables';
import { runTransaction, type Database, type Transaction } from '../db/database';
import { ApiError } from '../errors';
import { listActivePlans } from '../purchases/queries';
import { addAccountCredits, addPlanCredits } from './balances';
import { aiRequests, type AiRequestRow } from './tables';

const REQUEST_COST_CREDITS = 1;
// A running instance settles a request within its 25 s timeout.
const ABANDONED_REQUEST_AGE = sql`interval '1 minute'`;

type RequestKey = Pick<AiRequestRow, 'uid' | 'requestId'>;
type CreditSource = Pick<AiRequestRow, 'uid' | 'creditSource' | 'planId'>;

const pendingCondition = eq(aiRequests.status, 'pending');

function buildRequestCondition({ uid, requestId }: RequestKey): SQL | undefined {
  return and(eq(aiRequests.uid, uid), eq(aiRequests.requestId, requestId));
}

async function selectCreditSource(transaction: Transaction, account: AccountRow): Promise<CreditSource> {
  const { uid, freeCredits, packCredits } = account;
  const plan = (await listActivePlans(transaction, uid)).find(({ credits }) => credits > 0);
  if (plan) {
    return { uid, creditSource: 'plan', planId: plan.planId };
  }
  if (freeCredits + packCredits === 0) {
    throw new ApiError('insufficient_credits', 'The credit balance is 0');
  }
  return { uid, creditSource: freeCredits > 0 ? 'free' : 'pack', planId: null };
}

async function addCredits(transaction: Transaction, source: CreditSource, amount: number): Promise<void> {
  if (source.creditSource !== 'plan') {
    await addAccountCredits(transaction, source.uid, source.creditSource, amount);
  } else if (source.planId) {
    await addPlanCredits(transaction, source.planId, amount);
  }
}

/** Takes one credit, from the plan, else free credits, else a pack, and records the request as pending. */
export async function chargeCredit(
  database: Database,
  request: RequestKey & Pick<AiRequestRow, 'storyId' | 'type'>,
): Promise<void> {
  await runTransaction(database, async transaction => {
    const account = await lockAccount(transaction, request.uid);
    if ((await transaction.$count(aiRequests, buildRequestCondition(request))) > 0) {
      throw new ApiError('duplicate_request', `requestId ${request.requestId} has already been used`);
    }
    const source = await selectCreditSource(transaction, account);
    await addCredits(transaction, source, -REQUEST_COST_CREDITS);
    await transaction.insert(aiRequests).values({ ...request, ...source, costCredits: REQUEST_COST_CREDITS });
  });
}

export async function confirmCharge(database: Database, requestKey: RequestKey): Promise<void> {
  await database
    .update(aiRequests)
    .set({ status: 'succeeded' })
    .where(and(buildRequestCondition(requestKey), pendingCondition));
}

/** Returns the credit to its source. Does nothing unless the request is pending, so it refunds at most once. */
export async function refundCharge(database: Database, requestKey: RequestKey): Promise<void> {
  await runTransaction(database, async transaction => {
    await lockAccount(transaction, requestKey.uid);
    const [request] = await transaction
      .update(aiRequests)
      .set({ status: 'failed' })
      .where(and(buildRequestCondition(requestKey), pendingCondition))
      .returning();
    if (request) {
      await addCredits(transaction, request, request.costCredits);
    }
  });
}

/** Refunds the requests that a crashed instance left pending. */
export async function refundAbandonedRequests(database: Database): Promise<void> {
  const requests = await database
    .select()
    .from(aiRequests)
    .where(and(pendingCondition, lt(aiRequests.createdAt, sql`now() - ${ABANDONED_REQUEST_AGE}`)));
  for (const request of requests) {
    await refundCharge(database, request);
  }
}
