import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { z } from 'zod';

import { productIdSchema } from '@contracts/api/purchases';

import { ApiError } from '../core/ApiError';
import type { AppStore, VerifiedPurchase } from '../core/stores';

/** In the library's other environments it checks no signature. */
const environmentSchema = z.enum([Environment.PRODUCTION, Environment.SANDBOX]);

const transactionSchema = z.object({
  transactionId: z.string(),
  productId: productIdSchema,
  purchaseDate: z.number(),
  appAccountToken: z.string().optional(),
  revocationDate: z.number().optional(),
});

interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  /** The environments whose purchases are accepted. */
  environments: string[];
  /** In DER form. */
  rootCertificates: Buffer[];
  /** Asks the OCSP responder named in each certificate whether it is revoked. */
  isRevocationChecked: boolean;
}

function isRefusal(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

export function createAppStore(options: AppStoreOptions): AppStore {
  const verifiers = options.environments.map(
    environment =>
      new SignedDataVerifier(
        options.rootCertificates,
        options.isRevocationChecked,
        environmentSchema.parse(environment),
        options.bundleId,
        options.appAppleId,
      ),
  );

  async function verifyInAnyEnvironment<Payload>(
    verify: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    for (const verifier of verifiers) {
      try {
        return await verify(verifier);
      } catch (error) {
        if (!isRefusal(error)) throw error;
      }
    }
    throw new ApiError(400, 'receiptInvalid', 'The signature, bundle id or environment is wrong.');
  }

  async function verifyTransaction(signedTransaction: string): Promise<VerifiedPurchase> {
    const transaction = transactionSchema.safeParse(
      await verifyInAnyEnvironment(verifier =>
        verifier.verifyAndDecodeTransaction(signedTransaction),
      ),
    ).data;
    if (!transaction)
      throw new ApiError(400, 'receiptInvalid', 'The transaction is not for a known product.');
    return {
      storeId: transaction.transactionId,
      productId: transaction.productId,
      state: transaction.revocationDate === undefined ? 'paid' : 'revoked',
      accountToken: transaction.appAccountToken?.toLowerCase() ?? null,
      purchasedAtMs: transaction.purchaseDate,
    };
  }

  return {
    verifyReceipt: ({ token }) => verifyTransaction(token),

    async readRefundNotification(signedPayload) {
      const { notificationType, data } = await verifyInAnyEnvironment(verifier =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      if (notificationType !== NotificationTypeV2.REFUND || !data?.signedTransactionInfo)
        return null;
      return (await verifyTransaction(data.signedTransactionInfo)).storeId;
    },
  };
}
