import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IdentityProvider } from '@data/services';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { FieldError } from '@ui/shared/components/FieldError';
import { spacing, type Theme, useStyles } from '@ui/shared/theme';

interface IdentityButtonsProps {
  providers: IdentityProvider[];
  pendingProvider?: IdentityProvider;
  error: string | null;
  onSelect: (provider: IdentityProvider) => void;
}

export function IdentityButtons({ providers, pendingProvider, error, onSelect }: IdentityButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  if (providers.length === 0) return null;

  return (
    <>
      <View style={styles.separator}>
        <View style={styles.line} />
        <AppText variant="caption" color="textMuted">
          {t('signIn.or')}
        </AppText>
        <View style={styles.line} />
      </View>
      {providers.map(provider => (
        <Button
          key={provider}
          label={t(`signIn.continueWith.${provider}`)}
          icon={provider}
          variant={provider === 'apple' ? 'inverse' : 'outlined'}
          loading={provider === pendingProvider}
          onPress={() => onSelect(provider)}
        />
      ))}
      <FieldError message={error} />
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    line: { flex: 1, height: 1, backgroundColor: colors.border },
  });
