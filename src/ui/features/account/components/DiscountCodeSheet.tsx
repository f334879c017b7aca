import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Account } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Banner } from '@ui/shared/components/Banner';
import { BottomSheet } from '@ui/shared/components/BottomSheet';
import { Button } from '@ui/shared/components/Button';
import { TextField } from '@ui/shared/components/TextField';
import { spacing } from '@ui/shared/theme';
import { useDiscountCodeForm } from '../hooks/useDiscountCodeForm';
import { PurchaseOutcomeBanner } from './PurchaseOutcomeBanner';

interface DiscountCodeSheetProps {
  account: Account;
  visible: boolean;
  onClose: () => void;
}

export function DiscountCodeSheet({ account, visible, onClose }: DiscountCodeSheetProps) {
  const { t } = useTranslation();
  const { control, fieldError, outcome, isOffline, isBusy, isDisabled, submit } =
    useDiscountCodeForm(account);

  return (
    <BottomSheet visible={visible} title={t('account.code.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('account.code.description')}</AppText>
      <View style={styles.row}>
        <Controller
          control={control}
          name="code"
          render={({ field }) => (
            <TextField
              label={t('account.code.label')}
              placeholder={t('account.code.placeholder')}
              value={field.value}
              error={fieldError}
              autoFocus
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="go"
              onChangeText={field.onChange}
              onSubmitEditing={submit}
              style={styles.field}
            />
          )}
        />
        <Button label={t('account.code.redeem')} loading={isBusy} disabled={isDisabled} onPress={submit} />
      </View>
      {isOffline && (
        <Banner tone="warning" icon="cloud-off-outline" message={t('account.code.needsConnection')} />
      )}
      <PurchaseOutcomeBanner outcome={outcome} tier={account.tier} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  field: { flex: 1 },
});
