import { createStore } from 'zustand';
import type { Services } from '@data/services';

export const NOTIFICATION_PROMPT_KEY = 'hasAnsweredNotificationPrompt';
export const REQUESTED_EMAIL_KEY = 'requestedSignInEmail';

export interface Session {
  isRestored: boolean;
  token: string | null;
  hasAnsweredNotificationPrompt: boolean;
  restore(): Promise<void>;
  /** Records the address for which this phone asked for a sign-in link, until a session starts. */
  saveRequestedEmail(email: string): Promise<void>;
  hasRequestedEmail(email: string): Promise<boolean>;
  start(token: string): Promise<void>;
  end(): Promise<void>;
  completeNotificationPrompt(): Promise<void>;
}

export function createSessionStore(
  { tokenStore, settings }: Pick<Services, 'tokenStore' | 'settings'>,
  clearUserData: () => Promise<void>,
) {
  return createStore<Session>(set => ({
    isRestored: false,
    token: null,
    hasAnsweredNotificationPrompt: false,

    async restore() {
      try {
        const [token, promptAnswer] = await Promise.all([
          tokenStore.read(),
          settings.getItem(NOTIFICATION_PROMPT_KEY),
        ]);
        set({ token, hasAnsweredNotificationPrompt: promptAnswer !== null });
      } finally {
        set({ isRestored: true });
      }
    },

    saveRequestedEmail: email => settings.setItem(REQUESTED_EMAIL_KEY, email.toLowerCase()),

    hasRequestedEmail: async email => (await settings.getItem(REQUESTED_EMAIL_KEY)) === email.toLowerCase(),

    async start(token) {
      await settings.removeItem(REQUESTED_EMAIL_KEY);
      // A request of the previous session may have completed after `end`.
      await clearUserData();
      await tokenStore.write(token);
      set({ token });
    },

    async end() {
      set({ token: null });
      await Promise.all([tokenStore.clear(), clearUserData()]);
    },

    async completeNotificationPrompt() {
      set({ hasAnsweredNotificationPrompt: true });
      await settings.setItem(NOTIFICATION_PROMPT_KEY, 'true');
    },
  }));
}
