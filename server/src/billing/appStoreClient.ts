import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import fetch from 'node-fetch';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import {
  getTierOfProduct,
  STORE_TIMEOUT_MS,
  VerificationError,
  type StoreClient,
  type StoreSubscription,
} from './storeClient.js';

/** App Review buys in Sandbox, so a production server needs both. The library's other environments skip signatures. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;

type StoreEnvironment = (typeof ENVIRONMENTS)[number];

export interface AppStoreOptions {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
  checksRevocation?: boolean;
  origins?: Record<StoreEnvironment, string>;
  timeoutMs?: number;
}

const DEFAULT_ORIGINS: Record<StoreEnvironment, string> = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

const OTHER_ENVIRONMENT_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

const notificationSchema = z.object({ signedPayload: z.string() });

/** The library's client has no timeout; overriding makeFetchRequest is its extension point. */
class TimeLimitedApiClient extends AppStoreServerAPIClient {
  private readonly origin: string;
  private readonly timeoutMs: number;

  constructor(options: AppStoreOptions, environment: StoreEnvironment) {
    super(options.privateKey, options.keyId, options.issuerId, options.bundleId, environment);
    this.origin = (options.origins ?? DEFAULT_ORIGINS)[environment];
    this.timeoutMs = options.timeoutMs ?? STORE_TIMEOUT_MS;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ) {
    return fetch(`${this.origin}${path}?${query.toString()}`, {
      method,
      body,
      headers,
      timeout: this.timeoutMs,
    });
  }
}

async function toSubscription(verifier: SignedDataVerifier, id: string, item: LastTransactionsItem) {
  const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo ?? '');
  const renewal = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo ?? '');
  const isInGracePeriod = item.status === Status.BILLING_GRACE_PERIOD;
  const isEntitled =
    (item.status === Status.ACTIVE || isInGracePeriod) &&
    !transaction.revocationDate &&
    !transaction.isUpgraded;
  const expiryTime = isInGracePeriod ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
  return {
    id,
    tier: getTierOfProduct(transaction.productId),
    status: isEntitled ? 'entitled' : 'ended',
    expiresAt: expiryTime === undefined ? null : new Date(expiryTime),
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    needsAcknowledgement: false,
    accountId: transaction.appAccountToken,
    offerId: transaction.offerIdentifier,
  } satisfies StoreSubscription;
}

export function createAppStoreClient(options: AppStoreOptions): StoreClient {
  const { rootCertificates, checksRevocation = true, bundleId, appId } = options;
  const environments = ENVIRONMENTS.map(environment => ({
    verifier: new SignedDataVerifier(rootCertificates, checksRevocation, environment, bundleId, appId),
    api: new TimeLimitedApiClient(options, environment),
  }));

  async function verifyInAnyEnvironment<T>(verify: (verifier: SignedDataVerifier) => Promise<T>): Promise<T> {
    for (const { verifier } of environments) {
      try {
        // The library waits up to 30 s for a certificate revocation check.
        return await pTimeout(verify(verifier), { milliseconds: STORE_TIMEOUT_MS });
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw error;
        if (OTHER_ENVIRONMENT_STATUSES.includes(error.status)) continue;
        throw new VerificationError(
          `Signed data was refused with status=${VerificationStatus[error.status]}`,
        );
      }
    }
    throw new VerificationError(`Signed data is not for bundleId=${bundleId} in Production or Sandbox`);
  }

  return {
    async verifyReceipt(receipt) {
      const transaction = await verifyInAnyEnvironment(verifier =>
        verifier.verifyAndDecodeTransaction(receipt),
      );
      if (!transaction.originalTransactionId) throw new VerificationError('originalTransactionId is missing');
      return transaction.originalTransactionId;
    },

    async verifyNotification({ body }) {
      const signedPayload = notificationSchema.safeParse(body).data?.signedPayload;
      if (!signedPayload) throw new VerificationError('signedPayload is missing');
      const { data } = await verifyInAnyEnvironment(verifier =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      return data?.signedTransactionInfo ? this.verifyReceipt(data.signedTransactionInfo) : undefined;
    },

    // A signed transaction stays valid after a refund, so the state always comes from the API.
    async getSubscription(id) {
      let failedStatus: number | undefined;
      for (const { api, verifier } of environments) {
        try {
          const { data: groups = [] } = await api.getAllSubscriptionStatuses(id);
          const items = groups.flatMap(group => group.lastTransactions ?? []);
          const item = items.find(candidate => candidate.originalTransactionId === id);
          if (item) return await toSubscription(verifier, id, item);
        } catch (error) {
          if (!(error instanceof APIException)) throw error;
          // Production can answer 401 until the app's first release, while App Review already buys in Sandbox.
          if (error.httpStatusCode !== 404) failedStatus = error.httpStatusCode;
        }
      }
      if (failedStatus) throw new Error(`The App Store answered with status=${failedStatus}`);
      throw new VerificationError('The App Store has no subscription with this originalTransactionId');
    },
  };
}
