import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import { IconTile } from '@ui/shared/components/IconTile';
import { radii, spacing, type Theme, useStyles } from '@ui/shared/theme';

export function ExampleNotification() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View accessible role="img" aria-label={t('signIn.example.label')} style={styles.stack}>
      <View style={[styles.card, styles.backCard]} />
      <View style={[styles.card, styles.middleCard]} />
      <View style={[styles.card, styles.frontCard]}>
        <IconTile icon="bell-ring" tone="warning" />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText weight="semibold" style={styles.title}>
              {t('signIn.example.title')}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t('signIn.example.minute')}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary">
            {t('signIn.example.body')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    stack: { marginTop: spacing.xl, marginHorizontal: spacing.xxl, paddingBottom: spacing.xl },
    card: {
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    backCard: { position: 'absolute', left: 28, right: 28, bottom: 0, height: 40, opacity: 0.4 },
    middleCard: { position: 'absolute', left: 14, right: 14, bottom: spacing.md, height: 40, opacity: 0.7 },
    frontCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
    text: { flex: 1 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
  });
