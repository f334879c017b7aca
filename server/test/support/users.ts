import { randomUUID } from 'node:crypto';
import { createSession } from '../../src/auth/sessions.js';

/** Creates a signed-in user. `user.request(method, url, payload)` calls the API as that user. */
export async function createUser({ app, database, clock }, { tier = 'free', pushDeviceId = null } = {}) {
  const id = randomUUID();
  const email = `${id}@example.com`;
  await database.query('insert into users (id, email, tier, created_at) values ($1, $2, $3, $4)', [
    id,
    email,
    tier,
    clock.now(),
  ]);
  const token = await createSession(database, id, clock.now());
  await database.query('update sessions set push_device_id = $2 where user_id = $1', [id, pushDeviceId]);
  const authHeaders = { authorization: `Bearer ${token}` };
  const request = (method: string, url: string, payload?: object) =>
    app.inject({ method, url, payload, headers: authHeaders });
  return { id, email, token, authHeaders, request };
}
