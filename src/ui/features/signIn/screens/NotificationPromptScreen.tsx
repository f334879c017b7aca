import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { IconTile } from '@ui/shared/components/IconTile';
import { Screen } from '@ui/shared/components/Screen';
import { TextLink } from '@ui/shared/components/TextLink';
import { spacing } from '@ui/shared/theme';
import { FloodlightGlow } from '../components/FloodlightGlow';
import { Hero } from '../components/Hero';
import { IconEmblem } from '../components/IconEmblem';
import { useNotificationPrompt } from '../hooks/useNotificationPrompt';

const LIST_ITEMS = [
  { key: 'ownAlertsOnly', icon: 'tune-variant' },
  { key: 'noPromotions', icon: 'tag-off-outline' },
  { key: 'quietHours', icon: 'weather-night' },
] as const;

export function NotificationPromptScreen() {
  const { t } = useTranslation();
  const { requestPermission, isRequesting, skip } = useNotificationPrompt();

  return (
    <Screen header={<FloodlightGlow />}>
      <Hero
        renderEmblem={size => <IconEmblem icon="bell-ring-outline" size={size} />}
        title={t('signIn.notificationPrompt.title')}
        message={t('signIn.notificationPrompt.message')}
        showsExample
      />
      <View style={styles.list}>
        {LIST_ITEMS.map(({ key, icon }) => (
          <View key={key} style={styles.listItem}>
            <IconTile icon={icon} tone="primary" />
            <AppText variant="subheading" weight="medium" style={styles.listItemText}>
              {t(`signIn.notificationPrompt.${key}`)}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.actions}>
        <Button
          label={t('signIn.notificationPrompt.allow')}
          loading={isRequesting}
          onPress={requestPermission}
        />
        <TextLink label={t('signIn.notificationPrompt.skip')} onPress={skip} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    maxWidth: '100%',
  },
  listItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  listItemText: { flexShrink: 1 },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
