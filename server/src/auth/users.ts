import { getOnlyRow, type Queryable } from '../database/database.js';

/** Returns the user's id. A null `email` always creates a user. */
export async function findOrCreateUser(
  database: Queryable,
  email: string | null,
  now: Date,
): Promise<string> {
  const result = await database.query<{ id: string }>(
    `insert into users (email, created_at) values ($1, $2)
     on conflict (email) do update set created_at = users.created_at
     returning id`,
    [email, now],
  );
  return getOnlyRow(result).id;
}

export async function getUserIdByEmail(database: Queryable, email: string): Promise<string> {
  const { rows } = await database.query<{ id: string }>('select id from users where email = $1', [email]);
  const [user] = rows;
  if (!user) throw new Error(`No user with email=${email}`);
  return user.id;
}
