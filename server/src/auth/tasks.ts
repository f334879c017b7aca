import { z } from 'zod';
import type { TaskDefinition } from '../jobs/taskDefinition.js';
import { decryptToken } from './secrets.js';

const revocationSchema = z.object({ encryptedRefreshToken: z.string() });

export const revokeAppleTokenTask: TaskDefinition = {
  name: 'revokeAppleToken',
  async run({ identityProviders, authSecret }, payload) {
    const { encryptedRefreshToken } = revocationSchema.parse(payload);
    if (!identityProviders.apple) throw new Error('Cannot revoke a token: Apple sign-in is not configured');
    await identityProviders.apple.tokenClient.revokeToken(
      await decryptToken(authSecret, encryptedRefreshToken),
    );
  },
};
