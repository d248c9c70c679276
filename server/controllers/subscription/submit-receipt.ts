import { ApiError } from '@sparegryde/domain/api/errors';
import { TRIAL_DAY_COUNT, type submitReceiptEndpoint } from '@sparegryde/domain/api/subscription';
import { DAY_MS } from '@sparegryde/domain/clock';
import { hashText } from '../../hash';
import type { Transaction } from '../../models/collection';
import { saveEntitlement } from '../../models/memberships';
import {
  receiptCollection,
  saveReceiptOwner,
  saveTrial,
  trialCollection,
} from '../../models/receipts';
import { getUser } from '../../models/users';
import type { UserContext } from '../../request-context';
import type { Controller } from '../../routes/route';
import type { VerifiedReceipt } from '../../services/receipt-verifier';
import { reloadProfile } from '../profile/get-profile';

async function applyReceipt(
  { services: { database }, user: { id: userId }, nowMs }: UserContext,
  receipt: VerifiedReceipt,
  transaction: Transaction,
): Promise<void> {
  const receiptId = hashText(receipt.subscriptionId);
  const trialId = hashText(receipt.storeAccountId);
  const user = await getUser(database, userId, transaction);
  const receiptOwner = await receiptCollection.find(database, receiptId, transaction);
  const earlierTrial = await trialCollection.find(database, trialId, transaction);

  // An expired receipt ends only the subscription that it granted, never a grant or a later one.
  const isExpired = receipt.expiresAt <= nowMs;
  if (isExpired && user.receiptId !== receiptId) return;

  if (receiptOwner && receiptOwner.userId !== userId) {
    throw new ApiError('receipt-in-use', 'receipt belongs to another account');
  }
  // The app resubmits its receipt whenever it opens. Only a new purchase replaces an operator's grant.
  const hasGrant = user.receiptId === null && nowMs < (user.tierExpiresAt ?? 0);
  if (hasGrant && receiptOwner?.tier === receipt.tier) return;

  if (!isExpired && receipt.tier === 'student' && user.studentVerifiedAt === null) {
    throw new ApiError('student-verification-required', 'the student tier requires verification');
  }

  // A store account's trial ends when its first one did, whichever account presents the receipt.
  const trialEndsAt = receipt.isTrial
    ? Math.min(receipt.expiresAt, earlierTrial?.endsAt ?? nowMs + TRIAL_DAY_COUNT * DAY_MS)
    : null;
  if (!isExpired && trialEndsAt !== null && trialEndsAt <= nowMs) {
    throw new ApiError('trial-already-used', 'the store account has already had its trial');
  }

  const entitlement = {
    tier: receipt.tier,
    tierExpiresAt: trialEndsAt ?? receipt.expiresAt,
    billingPeriod: receipt.period,
    receiptId,
    trialEndsAt,
  };
  await saveEntitlement(database, userId, entitlement, transaction);
  saveReceiptOwner(database, receiptId, { userId, tier: receipt.tier }, transaction);
  if (trialEndsAt !== null) saveTrial(database, trialId, trialEndsAt, transaction);
}

export const submitReceipt: Controller<typeof submitReceiptEndpoint> = async (context, request) => {
  const { database, receiptVerifier } = context.services;
  const receipt = await receiptVerifier.verify(request.receipt);
  if (!receipt) throw new ApiError('invalid-receipt', 'the store did not verify receipt');

  await database.runTransaction((transaction) => applyReceipt(context, receipt, transaction));
  return reloadProfile(context);
};
