import type {
  Account,
  DeleteAccountData,
  DeleteAccountResponse,
  GetAccountData,
  GetAccountResponse,
  ListPlansData,
  ListPlansResponse,
  RecordPurchaseData,
  RecordPurchaseResponse,
  Tier,
  TierLimits,
  UpdateAccountData,
  UpdateAccountResponse,
} from '@data/api/generated/types.gen';
import { type Handler, respondWith, respondWithError } from '../fakeApi';

const TIERS = ['free', 'striker', 'guru'] as const;

const LIMITS: Record<Tier, TierLimits> = {
  free: { activeAlerts: 2, backtests: 1, questions: 3, regenerations: 0 },
  striker: { activeAlerts: 10, backtests: 10, questions: 30, regenerations: 5 },
  guru: { activeAlerts: 50, backtests: null, questions: 200, regenerations: 20 },
};

export function buildAccount(fields: Partial<Account> = {}): Account {
  const tier = fields.tier ?? 'free';
  return {
    id: '7b0f1c52-5d0e-4c39-9d5e-3f6f2a1b8c01',
    email: 'sam@example.com',
    tier,
    followedLeagueIds: [],
    quietStart: null,
    quietEnd: null,
    timeZone: 'UTC',
    pushDeviceId: null,
    createdAt: '2026-08-15T12:00:00.000Z',
    limits: LIMITS[tier],
    usage: {
      day: '2027-01-16',
      activeAlerts: 0,
      backtests: 0,
      questions: 0,
      regenerations: {},
      resetsAt: '2027-01-17T00:00:00.000Z',
    },
    subscription: null,
    switchedOffAlertNames: [],
    ...fields,
  };
}

/** One account that remembers its updates and purchases, such as `createAccountHandlers({ tier: 'striker' })`. */
export function createAccountHandlers(fields?: Partial<Account>): Handler[] {
  let account = buildAccount(fields);
  return [
    respondWith<GetAccountData, GetAccountResponse>('GET', '/account', () => account),
    respondWith<UpdateAccountData, UpdateAccountResponse>('PATCH', '/account', ({ body }) => {
      account = { ...account, ...body };
      return account;
    }),
    respondWith<DeleteAccountData, DeleteAccountResponse>('DELETE', '/account', () => undefined),
    respondWith<ListPlansData, ListPlansResponse>('GET', '/plans', () => ({
      plans: TIERS.map(tier => ({ tier, limits: LIMITS[tier] })),
    })),
    respondWith<RecordPurchaseData, RecordPurchaseResponse>('POST', '/purchases', ({ body }) => {
      const tier = body.receipt.startsWith('fake:guru') ? 'guru' : 'striker';
      const subscription = { store: body.store, expiresAt: '2027-02-16T12:00:00.000Z', willRenew: true };
      account = { ...account, tier, limits: LIMITS[tier], subscription };
      return { status: 'entitled', account };
    }),
    respondWithError('POST', '/codes/validate', { status: 400, code: 'code_not_valid' }),
  ];
}
