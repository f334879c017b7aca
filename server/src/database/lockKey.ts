import type { Transaction } from './database.js';

/** Serializes the transactions that name the same `key`. `namespace` keeps a caller's text off other features' locks. */
export async function lockKey(transaction: Transaction, namespace: string, key: string): Promise<void> {
  await transaction.query('select pg_advisory_xact_lock(hashtext($1), hashtext($2))', [namespace, key]);
}
