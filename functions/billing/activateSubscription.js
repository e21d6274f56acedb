import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { hashText } from '../accounts/hashText.js';
import { defineCallable } from '../core/defineCallable.js';
import { getReference, readDocument, requireDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { MINUTE_MS, toMillis } from '../shared/time.js';

// An App Store receipt grows with every renewal.
const RECEIPT_MAX_LENGTH = 200_000;

/** A subscription serves one account, until that account is deleted. */
async function assertReceiptAvailable(transaction, { receiptReference, userId }) {
  const receipt = await readDocument(receiptReference, transaction);
  if (!receipt || receipt.userId === userId) return;

  const owner = await readDocument(getReference('users', receipt.userId), transaction);
  if (owner && owner.status !== 'deleted') {
    throw createRefusal('receiptInUse', `${receiptReference.path} belongs to another account`);
  }
}

/** Grants Pro until the store receipt expires. Purchase, restore and renewal all use it. */
export const activateSubscription = defineCallable({
  access: 'member',
  schema: z.object({ receipt: z.string().min(1).max(RECEIPT_MAX_LENGTH) }),
  rateLimit: { maxCount: 10, windowMs: MINUTE_MS },
  async handler({ input, caller, dependencies }) {
    const subscription = await dependencies.verifyReceipt(input.receipt);
    if (!subscription) throw createRefusal('receiptInvalid', 'verifyReceipt rejected the receipt');

    const { subscriptionId, expiresAtMs } = subscription;
    if (expiresAtMs <= Date.now()) {
      throw createRefusal('receiptExpired', `expiresAtMs must be in the future, received ${expiresAtMs}`);
    }

    const userReference = getReference('users', caller.id);
    const receiptReference = getReference('receipts', hashText(subscriptionId));
    await runTransaction(async (transaction) => {
      const user = await requireDocument(userReference, transaction);
      await assertReceiptAvailable(transaction, { receiptReference, userId: user.id });

      // An older receipt can arrive after a newer one, and must not shorten the subscription.
      const currentExpiryMs = user.tier === 'pro' ? (toMillis(user.proUntil) ?? 0) : 0;
      const proUntil = Timestamp.fromMillis(Math.max(expiresAtMs, currentExpiryMs));
      transaction.update(userReference, { tier: 'pro', proUntil });
      transaction.set(receiptReference, { userId: user.id });
    });
  },
});
