import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Standing } from '@data/api/generated/types.gen';
import { TEAM_METRICS } from '@domain/leagues';
import { AppText } from '@ui/shared/components/AppText';
import { BottomSheet } from '@ui/shared/components/BottomSheet';
import { Button } from '@ui/shared/components/Button';
import { Divider } from '@ui/shared/components/Divider';
import { FormStrip } from '@ui/shared/components/FormStrip';
import { OutcomeBar } from '@ui/shared/components/OutcomeBar';
import { SectionHeader } from '@ui/shared/components/SectionHeader';
import { TeamBadge } from '@ui/shared/components/TeamBadge';
import { ValueRow } from '@ui/shared/components/ValueRow';
import { useTheme } from '@ui/shared/theme';

interface TeamSheetProps {
  standing: Standing;
  visible: boolean;
  onOpenMatch: (matchId: string) => void;
  onClose: () => void;
}

export function TeamSheet({ standing, visible, onOpenMatch, onClose }: TeamSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { team, rank, points, played, metrics, liveMatchId } = standing;
  const knownMetrics = TEAM_METRICS.flatMap(name => (metrics[name] ? { name, ...metrics[name] } : []));
  return (
    <BottomSheet
      visible={visible}
      title={team.name}
      subtitle={t('leagues.team.subtitle', { rank, points })}
      leading={<TeamBadge team={team} size={36} />}
      footer={
        liveMatchId && (
          <Button label={t('leagues.team.openLiveMatch')} onPress={() => onOpenMatch(liveMatchId)} />
        )
      }
      onClose={onClose}
    >
      <OutcomeBar
        home={{ label: t('leagues.team.won'), value: standing.won }}
        draw={{ label: t('leagues.team.drawn'), value: standing.drawn }}
        away={{ label: t('leagues.team.lost'), value: standing.lost }}
        colors={{ home: colors.primaryText, away: colors.danger }}
      />
      <ValueRow label={t('leagues.team.goals')}>
        <AppText weight="bold" tabular>{`${standing.gf}–${standing.ga}`}</AppText>
      </ValueRow>
      {played > 0 && (
        <>
          <ValueRow label={t('leagues.team.form')}>
            <FormStrip form={standing.form} />
          </ValueRow>
          <Divider />
          <SectionHeader title={t('leagues.metrics.unit')} variant="overline" style={styles.sectionHeader} />
        </>
      )}
      {knownMetrics.map(({ name, perMatch, matchCount }) => (
        <ValueRow key={name} label={t(`leagues.metrics.${name}`)}>
          {matchCount < played && (
            <AppText variant="caption" color="textMuted">
              {t('leagues.metrics.sample', { count: matchCount })}
            </AppText>
          )}
          <AppText weight="bold" tabular>
            {perMatch.toFixed(1)}
          </AppText>
        </ValueRow>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingHorizontal: 0 },
});
