import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LeagueTable, Standing } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Dot } from '@ui/shared/components/Dot';
import { TextLink } from '@ui/shared/components/TextLink';
import { formatSigned } from '@ui/shared/format/numbers';
import { spacing, useFontScale } from '@ui/shared/theme';
import { StandingHeader, StandingRow, ZoneMarker } from './StandingRow';

const COLLAPSED_ROW_COUNT = 7;
/** With less room than this for the notes, the link moves to a second line. */
const MIN_NOTES_WIDTH = 120;

function Note({ marker, children }: { marker?: ReactNode; children: string }) {
  return (
    <View style={styles.note}>
      {marker}
      <AppText variant="caption" color="textMuted" style={styles.noteText}>
        {children}
      </AppText>
    </View>
  );
}

interface StandingsCardProps {
  table: LeagueTable;
  onSelectTeam: (teamId: string) => void;
}

export function StandingsCard({ table, onSelectTeam }: StandingsCardProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const fontScale = useFontScale();
  const rows = isExpanded ? table.standings : table.standings.slice(0, COLLAPSED_ROW_COUNT);
  const findZone = ({ rank }: Standing) =>
    table.zones.find(zone => zone.fromRank <= rank && rank <= zone.toRank);
  const visibleZones = table.zones.filter(zone => zone.fromRank <= rows.length);
  const adjustedRows = rows.filter(({ pointsAdjustment }) => pointsAdjustment !== 0);

  return (
    <Card padded={false}>
      <StandingHeader season={table.season} />
      {rows.map(standing => (
        <StandingRow
          key={standing.teamId}
          standing={standing}
          zone={findZone(standing)}
          onPress={() => onSelectTeam(standing.teamId)}
        />
      ))}
      <View style={styles.footer}>
        <View style={[styles.notes, { minWidth: MIN_NOTES_WIDTH * fontScale }]}>
          {visibleZones.map(({ name, kind, fromRank }) => (
            <Note key={fromRank} marker={<ZoneMarker kind={kind} height={12} />}>
              {name}
            </Note>
          ))}
          {rows.some(({ liveMatchId }) => liveMatchId) && (
            <Note marker={<Dot size={6} />}>{t('leagues.table.playing')}</Note>
          )}
          {adjustedRows.map(({ team, pointsAdjustment }) => (
            <Note key={team.id}>
              {t('leagues.table.adjustment', { team: team.name, points: formatSigned(pointsAdjustment) })}
            </Note>
          ))}
          {rows.length === table.standings.length && (
            <Note>{t(`leagues.table.tieBreak.${table.tieBreak}`)}</Note>
          )}
        </View>
        {table.standings.length > COLLAPSED_ROW_COUNT && (
          <TextLink
            label={t(isExpanded ? 'leagues.table.collapse' : 'leagues.table.expand')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.xl - 1,
  },
  notes: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingVertical: spacing.lg,
  },
  note: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noteText: { flexShrink: 1 },
});
