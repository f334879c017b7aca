import type { Services } from '@data/services';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ErrorBoundary crashReporter={services.crashReporter}>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
