import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import { BottomSheet } from '@ui/shared/components/BottomSheet';
import { IconTile } from '@ui/shared/components/IconTile';
import { spacing } from '@ui/shared/theme';
import { LegalLinks } from './LegalLinks';

const POINTS = [
  { key: 'kept', icon: 'database-outline', tone: 'primary' },
  { key: 'noTracking', icon: 'eye-off-outline', tone: 'primary' },
  { key: 'guru', icon: 'creation', tone: 'guru' },
  { key: 'deletion', icon: 'trash-can-outline', tone: 'primary' },
] as const;

export function PrivacySheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <BottomSheet visible={visible} title={t('account.privacy.title')} onClose={onClose}>
      {POINTS.map(({ key, icon, tone }) => (
        <View key={key} style={styles.point}>
          <IconTile icon={icon} tone={tone} size={40} />
          <View style={styles.texts}>
            <AppText variant="subheading">{t(`account.privacy.${key}.title`)}</AppText>
            <AppText color="textSecondary">{t(`account.privacy.${key}.text`)}</AppText>
          </View>
        </View>
      ))}
      <LegalLinks />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: spacing.lg, paddingTop: spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
});
