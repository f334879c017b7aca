import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { spacing } from '@ui/shared/theme';

type LegalPage = 'terms' | 'privacy';

export function LegalNotice({ onOpenPage }: { onOpenPage: (page: LegalPage) => void }) {
  const { t } = useTranslation();

  const renderLink = (page: LegalPage) => (
    <TouchTarget
      role="link"
      label={t(`signIn.legal.${page}`)}
      onPress={() => onOpenPage(page)}
      style={styles.link}
    >
      <AppText variant="caption" weight="semibold" align="center">
        {t(`signIn.legal.${page}`)}
      </AppText>
    </TouchTarget>
  );

  return (
    <View style={styles.notice}>
      <AppText variant="caption" color="textMuted" align="center">
        {t('signIn.legal.promise')}
      </AppText>
      <View style={styles.sentence}>
        <AppText variant="caption" color="textMuted" align="center">
          {t('signIn.legal.accept')}
        </AppText>
        <View style={styles.sentence}>
          {renderLink('terms')}
          <AppText variant="caption" color="textMuted">
            {t('signIn.legal.and')}
          </AppText>
          {renderLink('privacy')}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.xxs, paddingTop: spacing.xs },
  sentence: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  // The 44 pt target overlaps its neighbours, so that the lines keep their normal spacing.
  link: { marginVertical: -14, paddingHorizontal: spacing.xs },
});
