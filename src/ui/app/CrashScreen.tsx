import { useTranslation } from 'react-i18next';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { Screen } from '@ui/shared/components/Screen';

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('app.crash.title')}
        message={t('app.crash.message')}
        actionLabel={t('app.crash.restart')}
        onAction={onRestart}
      />
    </Screen>
  );
}
