import { createStore } from 'zustand';
import type { Services } from '@data/services';

export const NOTIFICATION_PROMPT_KEY = 'hasAnsweredNotificationPrompt';

export interface Session {
  isRestored: boolean;
  token: string | null;
  hasAnsweredNotificationPrompt: boolean;
  restore(): Promise<void>;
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

    async start(token) {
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
