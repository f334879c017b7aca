import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReplayMinute } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { formatMinute } from '@ui/shared/format/matchClock';
import { useFontScale, useIsLargeText } from '@ui/shared/theme';

const MARK_WIDTH = 60;
const TICK_INTERVAL_MINUTES = 15;

const countGoals = (minute: ReplayMinute | undefined) => (minute?.homeScore ?? 0) + (minute?.awayScore ?? 0);

interface MarkRowProps {
  minutes: ReplayMinute[];
  isMarked: (minute: ReplayMinute, index: number) => boolean;
  renderMark: (minute: ReplayMinute) => ReactNode;
}

/** Places marks in line with the strips' minutes. */
function MarkRow({ minutes, isMarked, renderMark }: MarkRowProps) {
  const height = 16 * useFontScale();
  return (
    <View aria-hidden style={{ height }}>
      {minutes.map(
        (minute, index) =>
          isMarked(minute, index) && (
            <View key={index} style={[styles.mark, { left: `${(100 * (index + 0.5)) / minutes.length}%` }]}>
              {renderMark(minute)}
            </View>
          ),
      )}
    </View>
  );
}

export function GoalMarks({ minutes }: { minutes: ReplayMinute[] }) {
  const isGoal = (minute: ReplayMinute, index: number) =>
    index > 0 && countGoals(minute) > countGoals(minutes[index - 1]);
  return <MarkRow minutes={minutes} isMarked={isGoal} renderMark={() => <Icon name="soccer" size={16} />} />;
}

export function TriggerMarks({ minutes }: { minutes: ReplayMinute[] }) {
  const renderBell = () => <Icon name="bell" size={16} color="warning" />;
  return <MarkRow minutes={minutes} isMarked={minute => minute.isTrigger} renderMark={renderBell} />;
}

export function MinuteTicks({ minutes }: { minutes: ReplayMinute[] }) {
  const intervalMinutes = TICK_INTERVAL_MINUTES * (useIsLargeText() ? 2 : 1);
  const isTick = ({ minute, addedMinute }: ReplayMinute) =>
    minute % intervalMinutes === 0 && addedMinute === 0;
  const renderTick = ({ minute }: ReplayMinute) => (
    <AppText variant="micro" weight="regular" color="textMuted">
      {formatMinute(minute)}
    </AppText>
  );
  return <MarkRow minutes={minutes} isMarked={isTick} renderMark={renderTick} />;
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', width: MARK_WIDTH, marginLeft: -MARK_WIDTH / 2, alignItems: 'center' },
});
