import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../theme';
import { TeamBadge } from './TeamBadge';

type Team = ComponentProps<typeof TeamBadge>['team'];

/** Both teams' badges at the start of a row. With large text, the row's text takes their space. */
export function FixtureBadges({ homeTeam, awayTeam }: { homeTeam: Team; awayTeam: Team }) {
  if (useIsLargeText()) return null;
  return (
    <View style={styles.badges}>
      <TeamBadge team={homeTeam} />
      <TeamBadge team={awayTeam} />
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', gap: spacing.xxs } });
