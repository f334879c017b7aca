import { useTranslation } from 'react-i18next';
import type { HeadToHead, Match } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { ChartLegend } from '@ui/shared/components/ChartLegend';
import type { SeriesColors } from '@ui/shared/theme';
import { PeriodHistogram } from './PeriodHistogram';

interface GoalPeriodsCardProps {
  match: Match;
  headToHead: HeadToHead;
  colors: SeriesColors;
}

export function GoalPeriodsCard({ match, headToHead, colors }: GoalPeriodsCardProps) {
  const { t } = useTranslation();
  const { timedMeetingCount, meetingCount } = headToHead;
  if (timedMeetingCount === 0) {
    return (
      <Card title={t('headToHead.periods.title')}>
        <AppText color="textMuted">{t('headToHead.periods.unknown')}</AppText>
      </Card>
    );
  }
  const legendItems = [
    { label: match.homeTeam.code, color: colors.home },
    { label: match.awayTeam.code, color: colors.away },
  ];
  return (
    <Card title={t('headToHead.periods.title')} trailing={<ChartLegend items={legendItems} />}>
      <PeriodHistogram headToHead={headToHead} colors={colors} />
      {timedMeetingCount < meetingCount && (
        <AppText variant="caption" color="textMuted">
          {t('headToHead.periods.sample', { count: timedMeetingCount, total: meetingCount })}
        </AppText>
      )}
    </Card>
  );
}
