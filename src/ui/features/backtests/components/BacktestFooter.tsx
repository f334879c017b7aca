import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@ui/shared/components/Banner';
import { Button } from '@ui/shared/components/Button';
import { useErrorWithCountdown } from '@ui/shared/hooks/useErrorWithCountdown';
import { useIsOffline } from '@ui/shared/hooks/useIsOffline';
import { spacing } from '@ui/shared/theme';
import type { BacktestScreenModel } from '../hooks/useBacktestScreen';

export function BacktestFooter({ model }: { model: BacktestScreenModel }) {
  const { t } = useTranslation();
  const errorMessage = useErrorWithCountdown(model.saveError);
  const isOffline = useIsOffline();
  return (
    <>
      {model.appliedTip && !isOffline && (
        <Banner
          tone="guru"
          message={t('backtests.tips.applied')}
          actionLabel={t('backtests.setup.runAgain')}
          onAction={model.startRun}
        />
      )}
      {model.canSave && isOffline && (
        <Banner tone="warning" icon="cloud-off-outline" message={t('backtests.saveOffline')} />
      )}
      {model.saveError && <Banner tone="danger" message={errorMessage} />}
      <View style={styles.buttons}>
        <Button
          variant="outlined"
          icon="pencil-outline"
          label={t('backtests.edit')}
          onPress={model.edit}
          style={styles.button}
        />
        {model.canSave && (
          <Button
            icon="check"
            label={t('backtests.save')}
            loading={model.isSaving}
            disabled={isOffline}
            onPress={model.save}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: spacing.md }, button: { flex: 1 } });
