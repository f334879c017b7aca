import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { ConditionResult } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { spacing, useIsLargeText, useTheme } from '@ui/shared/theme';

type Status = ConditionResult['status'];

const STRIP_HEIGHT = 20;

/** Height differs too, so that colour is not the only signal. */
export const STATUS_STYLES = {
  met: { color: 'primary', icon: 'check-circle', height: 16 },
  notMet: { color: 'seriesNeutral', icon: 'close-circle-outline', height: 6 },
  noData: { color: 'border', icon: 'help-circle-outline', height: 2 },
} as const;

interface ReplayStripProps {
  label: string;
  /** One per minute. */
  statuses: Status[];
  /** One per minute; a minute outside the alert's range is faded. */
  inRangeFlags: boolean[];
  selectedIndex: number;
  /** What the strip measures at the selected minute. */
  valueText: string | undefined;
}

export function ReplayStrip({ label, statuses, inRangeFlags, selectedIndex, valueText }: ReplayStripProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const selectedStatus = statuses[selectedIndex] ?? 'noData';
  const metCount = statuses.filter(status => status === 'met').length;
  const summary = t('backtests.replay.stripSummary', { label, met: metCount, total: statuses.length });
  const toPercent = (index: number) => `${(100 * index) / statuses.length}%`;

  return (
    <View style={styles.strip}>
      <View style={styles.labels}>
        <AppText
          variant="label"
          weight="medium"
          color="textSecondary"
          style={isLargeText ? styles.labelLine : styles.label}
        >
          {label}
        </AppText>
        <AppText variant="label" weight="bold" tabular>
          {valueText ?? t(`backtests.replay.${selectedStatus}`)}
        </AppText>
        <Icon
          name={STATUS_STYLES[selectedStatus].icon}
          size={18}
          color={selectedStatus === 'met' ? 'primaryText' : 'textMuted'}
        />
      </View>
      <View accessible role="img" aria-label={summary}>
        <Svg width="100%" height={STRIP_HEIGHT}>
          {statuses.map((status, index) => {
            const { color, height } = STATUS_STYLES[status];
            return (
              <Rect
                key={index}
                x={toPercent(index + 0.12)}
                y={(STRIP_HEIGHT - height) / 2}
                width={toPercent(0.76)}
                height={height}
                rx={1}
                fill={colors[color]}
                opacity={inRangeFlags[index] ? 1 : 0.35}
              />
            );
          })}
          <Rect
            x={toPercent(selectedIndex + 0.12)}
            width={toPercent(0.76)}
            height={STRIP_HEIGHT}
            rx={1}
            fill={colors.text}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  labelLine: { width: '100%' },
  label: { flex: 1 },
});
