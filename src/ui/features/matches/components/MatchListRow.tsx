import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { League, Match } from '@data/api/generated/types.gen';
import type { MatchListItem } from '@domain/matchList';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { LeagueFlag } from '@ui/shared/components/LeagueFlag';
import { SectionHeader } from '@ui/shared/components/SectionHeader';
import {
  FontScaleLimit,
  PINNED_FONT_SCALE,
  radii,
  spacing,
  useIsLargeText,
  useStyles,
  type Theme,
} from '@ui/shared/theme';
import { MatchRow } from './MatchRow';

interface MatchListRowProps {
  item: MatchListItem<Match>;
  /** Shown beside the Live heading. */
  freshnessLabel: string;
  alwaysShowsValue: boolean;
  onOpenMatch: (matchId: string) => void;
}

/** One item of the flat list. A league header and the rows after it join up to look like one card. */
export function MatchListRow({ item, freshnessLabel, alwaysShowsValue, onOpenMatch }: MatchListRowProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  switch (item.type) {
    case 'group':
      return (
        <FontScaleLimit value={PINNED_FONT_SCALE}>
          <SectionHeader
            title={t(`matches.groups.${item.group}`)}
            count={item.matchCount}
            trailing={item.group === 'live' ? freshnessLabel : undefined}
            style={styles.groupHeader}
          />
        </FontScaleLimit>
      );
    case 'league':
      return <LeagueHeader league={item.firstMatch.league} />;
    case 'match':
      return (
        <View style={[styles.cardRow, item.isLastInLeague && styles.cardBottom]}>
          <MatchRow match={item.match} alwaysShowsValue={alwaysShowsValue} onPress={onOpenMatch} />
        </View>
      );
  }
}

function LeagueHeader({ league }: { league: League }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      role="heading"
      aria-label={`${league.name}, ${league.country}`}
      style={[styles.cardRow, styles.leagueHeader]}
    >
      <LeagueFlag country={league.country} />
      <AppText variant="label" numberOfLines={isLargeText ? 3 : 1} style={styles.leagueName}>
        {league.name}
      </AppText>
      {!isLargeText && (
        <>
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.country}>
            {league.country}
          </AppText>
          <View style={styles.guru}>
            <Icon name="creation" size={12} color="guru" />
            <AppText variant="micro" color="guru">
              {t('matches.guru')}
            </AppText>
          </View>
        </>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    groupHeader: { minHeight: 38, paddingHorizontal: spacing.xl, backgroundColor: colors.background },
    cardRow: {
      marginHorizontal: spacing.lg,
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    cardBottom: {
      marginBottom: spacing.md,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
      overflow: 'hidden',
    },
    leagueHeader: {
      paddingVertical: spacing.xs,
      minHeight: 33,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg - 1,
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    leagueName: { flexShrink: 1 },
    country: { flex: 1 },
    guru: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  });
