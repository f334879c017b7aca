import { expect } from 'vitest';

export const ANY_GOAL = { metric: 'goals', side: 'total', op: 'gte', value: 1 };

export async function createAlert(user, fields = {}) {
  const response = await user.request('POST', '/alerts', { name: 'Goal', conditions: [ANY_GOAL], ...fields });
  expect(response.statusCode, response.body).toBe(201);
  return response.json();
}

/** Oldest first. */
export async function listTriggers(user) {
  const response = await user.request('GET', '/triggers?limit=500');
  return response.json().triggers.toReversed();
}

export async function listTriggerMinutes(user) {
  return (await listTriggers(user)).map(trigger => trigger.minute);
}
