import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string | null | undefined }) {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" accessible style={styles.row}>
      <Icon name="alert-circle" size={18} color="danger" />
      <AppText variant="label" weight="medium" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm }, message: { flex: 1 } });
