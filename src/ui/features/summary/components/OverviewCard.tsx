import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Summary } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { formatTime } from '@ui/shared/format/dates';
import { radii, spacing, useStyles, type Theme } from '@ui/shared/theme';

const COUNT_NAMES = ['live', 'upcoming', 'finished', 'goals'] as const;

export function OverviewCard({ summary }: { summary: Summary }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card tone="guru" style={styles.card}>
      <View style={styles.header}>
        <Icon name="creation" size={16} color="guru" />
        <AppText variant="overline" color="guru" style={styles.overline}>
          {t('summary.overview')}
        </AppText>
        <AppText variant="caption" color="guru">
          {t('summary.writtenAt', { time: formatTime(summary.createdAt) })}
        </AppText>
      </View>
      <AppText variant="figure" role="heading">
        {summary.headline}
      </AppText>
      <AppText color="textSecondary">{summary.overview}</AppText>
      <View style={styles.counts}>
        {COUNT_NAMES.map(name => (
          <View key={name} style={styles.count}>
            <AppText variant="caption" color="textSecondary" align="center">
              <AppText variant="label" weight="bold" tabular>
                {summary.counts[name]}
              </AppText>{' '}
              {t(`summary.counts.${name}`, { count: summary.counts[name] })}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const createStyles = ({ colors, isDark }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    overline: { flexGrow: 1 },
    counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
    count: {
      flexGrow: 1,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.xxs,
      borderRadius: radii.small,
      backgroundColor: `${isDark ? colors.background : colors.surface}99`,
    },
  });
