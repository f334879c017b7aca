import { StatusBar } from 'react-native';
import type { Services } from '@data/services';
import { useTheme } from '@ui/shared/theme';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services }: { services: Services }) {
  const { isDark } = useTheme();
  return (
    <AppProviders services={services}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary crashReporter={services.crashReporter}>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
