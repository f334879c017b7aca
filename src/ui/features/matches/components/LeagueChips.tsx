import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Match } from '@data/api/generated/types.gen';
import { groupByLeague } from '@domain/matchList';
import { Chip } from '@ui/shared/components/Chip';
import { LeagueFlag } from '@ui/shared/components/LeagueFlag';
import { spacing } from '@ui/shared/theme';

const COLLAPSED_LEAGUE_COUNT = 4;

interface LeagueChipsProps {
  matches: readonly Match[];
  followedLeagueIds: readonly string[];
  selectedIds: readonly string[];
  onChange: (leagueIds: string[]) => void;
}

/** A multiple choice between the leagues that play in `matches`. */
export function LeagueChips({ matches, followedLeagueIds, selectedIds, onChange }: LeagueChipsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const leagues = groupByLeague(matches, followedLeagueIds).map(([match]) => match.league);
  const shownLeagues = leagues.filter(
    (league, index) => isExpanded || index < COLLAPSED_LEAGUE_COUNT || selectedIds.includes(league.id),
  );
  const toggleLeague = (leagueId: string) =>
    onChange(
      selectedIds.includes(leagueId) ? selectedIds.filter(id => id !== leagueId) : [...selectedIds, leagueId],
    );
  return (
    <View style={styles.chips}>
      <Chip
        label={t('matches.filters.allLeagues')}
        selected={selectedIds.length === 0}
        onPress={() => onChange([])}
      />
      {shownLeagues.map(league => (
        <Chip
          key={league.id}
          label={league.name}
          leading={<LeagueFlag country={league.country} />}
          selected={selectedIds.includes(league.id)}
          onPress={() => toggleLeague(league.id)}
        />
      ))}
      {shownLeagues.length < leagues.length && (
        <Chip
          label={t('matches.filters.moreLeagues', { count: leagues.length - shownLeagues.length })}
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginVertical: -spacing.xs },
});
