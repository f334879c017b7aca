import { focusManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Services } from '@data/services';
import { ToastHost } from '@ui/shared/components/Toast';
import { i18n } from '@ui/shared/i18n';
import { ThemeProvider } from '@ui/shared/theme';
import { createAppServices } from './createAppServices';
import { ServicesContext } from './ServicesContext';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the stored session has been read. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const [appServices] = useState(() => createAppServices(services));
  const { sessionStore, sessionRevoker, connectionMonitor, crashReporter, queryClient, offlineCacheOptions } =
    appServices;
  const isSessionRestored = useStore(sessionStore, session => session.isRestored);

  useEffect(() => {
    sessionStore.getState().restore().catch(crashReporter.reportError);
  }, [sessionStore, crashReporter]);

  useEffect(() => connectionMonitor.start(), [connectionMonitor]);
  useEffect(() => sessionRevoker.start(), [sessionRevoker]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ServicesContext value={appServices}>
      <PersistQueryClientProvider client={queryClient} persistOptions={offlineCacheOptions}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <ThemeProvider>
                {isSessionRestored && children}
                <ToastHost />
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
