import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@ui/app/ServicesContext';
import { AppText } from '@ui/shared/components/AppText';
import { TextLink } from '@ui/shared/components/TextLink';
import { spacing } from '@ui/shared/theme';
import { useOpenUrl } from '../hooks/useOpenUrl';

export function LegalLinks() {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const openUrl = useOpenUrl();

  return (
    <View style={styles.row}>
      <TextLink label={t('account.privacy.terms')} color="text" onPress={() => openUrl(`${apiUrl}/terms`)} />
      <AppText color="textMuted" aria-hidden>
        ·
      </AppText>
      <TextLink
        label={t('account.privacy.policy')}
        color="text"
        onPress={() => openUrl(`${apiUrl}/privacy`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
