import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Standing, TableZone } from '@data/api/generated/types.gen';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { Dot } from '@ui/shared/components/Dot';
import { FormStrip } from '@ui/shared/components/FormStrip';
import { TeamBadge } from '@ui/shared/components/TeamBadge';
import { countNameLines } from '@ui/shared/format/names';
import { formatSigned } from '@ui/shared/format/numbers';
import {
  spacing,
  useFontScale,
  useIsLargeText,
  useIsNarrow,
  useStyles,
  useTheme,
  type Theme,
} from '@ui/shared/theme';

/** Below this window width, at the default text size, the form column would truncate the team names. */
const MIN_WIDTH_WITH_FORM = 360;

function useColumns() {
  const scale = useFontScale();
  const isNarrow = useIsNarrow(MIN_WIDTH_WITH_FORM);
  const getCellProps = (cellWidth: number) =>
    ({
      align: 'right',
      tabular: true,
      style: { width: cellWidth * scale },
    }) as const;
  return {
    rank: { ...getCellProps(18), align: 'center' } as const,
    played: getCellProps(20),
    goalDifference: getCellProps(30),
    points: getCellProps(28),
    hasForm: !isNarrow,
    nameLineLength: isNarrow ? 13 : 11,
    formStyle: { width: 88 * scale },
  };
}

export function ZoneMarker({ kind, height }: { kind: TableZone['kind']; height: number }) {
  const { colors } = useTheme();
  const backgroundColor = kind === 'relegation' ? colors.danger : colors.primary;
  return <View style={{ width: 3, height, borderRadius: 2, backgroundColor }} />;
}

export function StandingHeader({ season }: { season: string }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const columns = useColumns();
  const isLargeText = useIsLargeText();
  const labelProps = { variant: 'micro', color: 'textMuted' } as const;
  return (
    <View style={[styles.row, styles.header]}>
      <AppText {...labelProps} role="heading" style={styles.season}>
        {season}
      </AppText>
      {!isLargeText &&
        (['played', 'goalDifference', 'points'] as const).map(column => (
          <AppText key={column} {...labelProps} {...columns[column]} aria-hidden>
            {t(`leagues.table.${column}`)}
          </AppText>
        ))}
      {columns.hasForm && (
        <AppText {...labelProps} align="center" style={[styles.form, columns.formStyle]} aria-hidden>
          {t('leagues.table.form')}
        </AppText>
      )}
    </View>
  );
}

interface StandingRowProps {
  standing: Standing;
  zone: TableZone | undefined;
  onPress: () => void;
}

export function StandingRow({ standing, zone, onPress }: StandingRowProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const columns = useColumns();
  const isLargeText = useIsLargeText();
  const { rank, team, played, points, liveMatchId } = standing;
  const goalDifference = formatSigned(standing.gf - standing.ga);
  const labelParts = [
    t('leagues.table.row', { rank, team: team.name, points, played, goalDifference }),
    zone?.name,
    liveMatchId && t('leagues.table.playing'),
  ];
  return (
    <TouchTarget
      role="button"
      label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, isLargeText && styles.wrappedRow]}
    >
      <View style={styles.zone}>{zone && <ZoneMarker kind={zone.kind} height={26} />}</View>
      <AppText variant="label" weight="medium" color="textSecondary" {...columns.rank}>
        {rank}
      </AppText>
      <TeamBadge team={team} size={22} />
      <View style={styles.team}>
        <AppText
          variant="label"
          weight="medium"
          numberOfLines={isLargeText ? 3 : countNameLines(team.name, columns.nameLineLength)}
          style={styles.name}
        >
          {standing.pointsAdjustment === 0 ? team.name : `${team.name}*`}
        </AppText>
        {liveMatchId !== null && <Dot size={6} />}
      </View>
      {isLargeText ? (
        <AppText variant="caption" color="textSecondary" style={styles.figureLine}>
          <AppText variant="caption" weight="bold">
            {t('leagues.table.pointsFigure', { points })}
          </AppText>
          {t('leagues.table.otherFigures', { played, goalDifference })}
        </AppText>
      ) : (
        <>
          <AppText variant="label" weight="regular" color="textSecondary" {...columns.played}>
            {played}
          </AppText>
          <AppText variant="label" weight="regular" color="textSecondary" {...columns.goalDifference}>
            {goalDifference}
          </AppText>
          <AppText weight="bold" {...columns.points}>
            {points}
          </AppText>
        </>
      )}
      {columns.hasForm && (
        <View style={[styles.form, columns.formStyle]}>
          <FormStrip form={standing.form} />
        </View>
      )}
    </TouchTarget>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md + 2,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    wrappedRow: { flexWrap: 'wrap', paddingVertical: spacing.md },
    figureLine: { width: '100%' },
    header: { minHeight: 32 },
    season: { flex: 1, paddingLeft: spacing.xs },
    zone: { position: 'absolute', left: 0, top: 0, bottom: 0, justifyContent: 'center' },
    team: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.xs },
    name: { flexShrink: 1 },
    form: { marginLeft: spacing.sm, alignItems: 'flex-end' },
  });
