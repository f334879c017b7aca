import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FieldError } from './FieldError';

interface ConfirmationSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
  /** Rendered after the message. */
  children?: ReactNode;
}

export function ConfirmationSheet(props: ConfirmationSheetProps) {
  const {
    message,
    confirmLabel,
    cancelLabel,
    destructive = true,
    loading,
    error,
    onConfirm,
    children,
    ...sheetProps
  } = props;
  const { t } = useTranslation();
  const actions = (
    <View style={styles.actions}>
      <Button
        label={cancelLabel ?? t('components.cancel')}
        variant="neutral"
        style={styles.action}
        onPress={sheetProps.onClose}
      />
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'filled'}
        loading={loading}
        style={styles.action}
        onPress={onConfirm}
      />
    </View>
  );
  return (
    <BottomSheet {...sheetProps} trailing={null} footer={actions}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <FieldError message={error} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: spacing.md }, action: { flex: 1 } });
