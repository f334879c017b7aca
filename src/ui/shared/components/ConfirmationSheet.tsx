import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FieldError } from './FieldError';

interface ConfirmationButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationButtons(props: ConfirmationButtonsProps) {
  const { confirmLabel, cancelLabel, destructive = true, loading, onConfirm, onClose } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <Button
        label={cancelLabel ?? t('components.cancel')}
        variant="neutral"
        style={styles.action}
        onPress={onClose}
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
}

interface ConfirmationSheetProps extends ConfirmationButtonsProps {
  visible: boolean;
  title: string;
  message: string;
  error?: string | null;
  /** Rendered after the message. */
  children?: ReactNode;
}

export function ConfirmationSheet(props: ConfirmationSheetProps) {
  const { visible, title, message, error, children, ...buttonProps } = props;
  return (
    <BottomSheet
      visible={visible}
      title={title}
      trailing={null}
      footer={<ConfirmationButtons {...buttonProps} />}
      onClose={props.onClose}
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <FieldError message={error} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: spacing.md }, action: { flex: 1 } });
