import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeagueTable } from '@data/api/generated/types.gen';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { StandingsCard } from './StandingsCard';
import { TeamMetricsCard } from './TeamMetricsCard';
import { TeamSheet } from './TeamSheet';

interface LeagueTableContentProps {
  table: LeagueTable;
  onOpenMatch: (matchId: string) => void;
}

export function LeagueTableContent({ table, onOpenMatch }: LeagueTableContentProps) {
  const { t } = useTranslation();
  const [selectedTeamId, setSelectedTeamId] = useState<string>();
  const selectedStanding = table.standings.find(({ teamId }) => teamId === selectedTeamId);
  const closeSheet = () => setSelectedTeamId(undefined);

  if (table.standings.length === 0) {
    return (
      <EmptyState
        icon="trophy-outline"
        title={t('leagues.table.emptyTitle')}
        message={t('leagues.table.emptyMessage')}
      />
    );
  }
  return (
    <>
      <StandingsCard table={table} onSelectTeam={setSelectedTeamId} />
      <TeamMetricsCard standings={table.standings} />
      {selectedStanding && (
        <TeamSheet
          standing={selectedStanding}
          visible
          onClose={closeSheet}
          onOpenMatch={matchId => {
            closeSheet();
            onOpenMatch(matchId);
          }}
        />
      )}
    </>
  );
}
