import { parseArgs } from 'node:util';
import { deleteAccount } from '../account/deleteAccount.js';
import { emailSchema } from '../auth/schemas.js';
import { getUserIdByEmail } from '../auth/users.js';
import { parseConfig, serverConfigSchema } from '../config.js';
import { createServices } from '../services.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const { values } = parseArgs({ options: { email: { type: 'string' } } });
  const email = emailSchema.safeParse(values.email).data;
  if (!email) throw new Error('Usage: delete-account --email ADDRESS');
  const { database, authSecret } = createServices(parseConfig(serverConfigSchema, process.env));
  await deleteAccount(database, authSecret, await getUserIdByEmail(database, email));
  await database.end();
  console.log(`Deleted the account of ${email}`);
});
