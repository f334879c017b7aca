import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { ConditionResult, Replay, ReplayMinute } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Banner } from '@ui/shared/components/Banner';
import { Card } from '@ui/shared/components/Card';
import { ChartLegend } from '@ui/shared/components/ChartLegend';
import { Divider } from '@ui/shared/components/Divider';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { Stepper } from '@ui/shared/components/Stepper';
import { Tag } from '@ui/shared/components/Tag';
import { TeamBadge } from '@ui/shared/components/TeamBadge';
import { formatMinute, formatScore } from '@ui/shared/format/matchClock';
import { useLayoutWidth } from '@ui/shared/hooks/useLayoutWidth';
import { spacing, useIsLargeText } from '@ui/shared/theme';
import { GoalMarks, MinuteTicks, TriggerMarks } from './ReplayAxis';
import { ReplayStrip, STATUS_STYLES } from './ReplayStrip';

const STATUSES = ['met', 'notMet', 'noData'] as const;
/** A drag scrubs once it has moved this far sideways; until then the screen can scroll. */
const SCRUB_OFFSET = 6;

const formatReplayMinute = (minute: ReplayMinute | undefined) =>
  formatMinute(minute?.minute ?? 0, minute?.addedMinute);

function getVerdict({ isTrigger, isMet, isInRange }: ReplayMinute, isLeagueInScope: boolean) {
  if (isTrigger) return 'trigger';
  if (isMet) return isLeagueInScope ? 'cooldown' : 'met';
  return isInRange ? 'notMet' : 'outOfRange';
}

function MatchCard({ replay: { match, draft, summary, minutes } }: { replay: Replay }) {
  const { t } = useTranslation();
  const separator = useIsLargeText() ? '\n' : ' ';
  const triggerMinutes = minutes.filter(minute => minute.isTrigger).map(formatReplayMinute);
  return (
    <Card>
      <View style={styles.row}>
        <TeamBadge team={match.homeTeam} size={28} />
        <AppText variant="subheading" align="center" style={styles.fill}>
          {[match.home, formatScore(match.homeScore, match.awayScore), match.away].join(separator)}
        </AppText>
        <TeamBadge team={match.awayTeam} size={28} />
      </View>
      <Divider />
      <View style={styles.alert}>
        <AppText variant="subheading">{draft.name}</AppText>
        <AppText variant="label" weight="regular" color="textSecondary">
          {summary}
        </AppText>
      </View>
      {triggerMinutes.length > 0 ? (
        <Tag
          tone="warning"
          icon="bell"
          label={t('backtests.replay.fired', { minutes: triggerMinutes.join(', ') })}
          style={styles.tag}
        />
      ) : (
        <Tag icon="bell-off-outline" label={t('backtests.replay.neverFired')} style={styles.tag} />
      )}
    </Card>
  );
}

function Strips({ replay, selectedIndex }: { replay: Replay; selectedIndex: number }) {
  const { t } = useTranslation();
  const { minutes, match, draft, conditionLabels, isLeagueInScope } = replay;
  const selected = minutes[selectedIndex];
  if (!selected) return null;
  const sharedProps = { selectedIndex, inRangeFlags: minutes.map(minute => minute.isInRange) };
  const formatResult = (result: ConditionResult | undefined) =>
    result?.value == null
      ? undefined
      : [result.side && match[`${result.side}Team`].code, result.value].join(' ').trim();
  const score =
    selected.homeScore === null || selected.awayScore === null
      ? undefined
      : formatScore(selected.homeScore, selected.awayScore);

  return (
    <>
      {conditionLabels.map((label, index) => (
        <ReplayStrip
          key={index}
          {...sharedProps}
          label={label}
          statuses={minutes.map(minute => minute.results[index]?.status ?? 'noData')}
          valueText={formatResult(selected.results[index])}
        />
      ))}
      {draft.scoreState !== 'any' && (
        <ReplayStrip
          {...sharedProps}
          label={t('backtests.replay.scoreRow')}
          statuses={minutes.map(minute => (minute.isScoreStateMet ? 'met' : 'notMet'))}
          valueText={score}
        />
      )}
      <Divider />
      <ReplayStrip
        {...sharedProps}
        label={t('backtests.replay.alertRow')}
        statuses={minutes.map(minute => (minute.isMet ? 'met' : 'notMet'))}
        valueText={t(`backtests.replay.verdict.${getVerdict(selected, isLeagueInScope)}`)}
      />
    </>
  );
}

function StripsCard({ replay }: { replay: Replay }) {
  const { t } = useTranslation();
  const { minutes } = replay;
  const lastIndex = minutes.length - 1;
  const firstTriggerIndex = minutes.findIndex(minute => minute.isTrigger);
  const [selectedIndex, setSelectedIndex] = useState(firstTriggerIndex >= 0 ? firstTriggerIndex : lastIndex);
  const { width, onLayout } = useLayoutWidth();

  const selectAt = ({ x }: { x: number }) =>
    setSelectedIndex(Math.min(Math.max(Math.floor((x / width) * minutes.length), 0), lastIndex));
  const scrubGesture = useCompetingGestures(
    usePanGesture({ runOnJS: true, activeOffsetX: [-SCRUB_OFFSET, SCRUB_OFFSET], onUpdate: selectAt }),
    useTapGesture({ runOnJS: true, onActivate: selectAt }),
  );
  const stepper = (
    <Stepper
      label={t('backtests.replay.minute')}
      value={selectedIndex}
      min={0}
      max={lastIndex}
      formatValue={index => formatReplayMinute(minutes[index])}
      onChange={setSelectedIndex}
    />
  );

  return (
    <Card title={t('backtests.replay.minuteByMinute')} trailing={stepper}>
      <GestureDetector gesture={scrubGesture}>
        <View onLayout={onLayout} style={styles.strips}>
          <Strips replay={replay} selectedIndex={selectedIndex} />
          <View style={styles.axis}>
            <TriggerMarks minutes={minutes} />
            <GoalMarks minutes={minutes} />
            <MinuteTicks minutes={minutes} />
          </View>
        </View>
      </GestureDetector>
      <ChartLegend
        items={STATUSES.map(status => ({
          label: t(`backtests.replay.${status}`),
          color: STATUS_STYLES[status].color,
        }))}
      />
    </Card>
  );
}

export function ReplayView({ replay }: { replay: Replay }) {
  const { t } = useTranslation();
  if (replay.minutes.length === 0) {
    return (
      <EmptyState
        icon="chart-timeline"
        title={t('backtests.replay.noMinutes.title')}
        message={t('backtests.replay.noMinutes.message')}
      />
    );
  }
  return (
    <>
      <MatchCard replay={replay} />
      {!replay.isLeagueInScope && <Banner tone="warning" message={t('backtests.replay.outOfScope')} />}
      <StripsCard replay={replay} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  alert: { gap: spacing.xxs },
  tag: { alignSelf: 'flex-start' },
  strips: { gap: spacing.lg },
  axis: { gap: spacing.xs, marginTop: -spacing.md },
});
