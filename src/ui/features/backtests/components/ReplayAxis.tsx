import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReplayMinute } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { formatMinute } from '@ui/shared/format/matchClock';

const MARK_WIDTH = 30;
const TICK_INTERVAL_MINUTES = 15;

const countGoals = (minute: ReplayMinute | undefined) => (minute?.homeScore ?? 0) + (minute?.awayScore ?? 0);

function Mark({ minutes, index, children }: { minutes: ReplayMinute[]; index: number; children: ReactNode }) {
  return (
    <View style={[styles.mark, { left: `${(100 * (index + 0.5)) / minutes.length}%` }]}>{children}</View>
  );
}

/** A bell at each trigger and a ball at each goal, aligned with the strips. */
export function ReplayMarks({ minutes }: { minutes: ReplayMinute[] }) {
  return (
    <View aria-hidden style={styles.row}>
      {minutes.map((minute, index) => {
        const isGoal = index > 0 && countGoals(minute) > countGoals(minutes[index - 1]);
        if (!minute.isTrigger && !isGoal) return null;
        return (
          <Mark key={index} minutes={minutes} index={index}>
            {minute.isTrigger ? (
              <Icon name="bell" size={16} color="warning" />
            ) : (
              <Icon name="soccer" size={16} />
            )}
          </Mark>
        );
      })}
    </View>
  );
}

export function ReplayTicks({ minutes }: { minutes: ReplayMinute[] }) {
  return (
    <View aria-hidden style={styles.row}>
      {minutes.map(({ minute, addedMinute }, index) =>
        minute % TICK_INTERVAL_MINUTES === 0 && addedMinute === 0 ? (
          <Mark key={index} minutes={minutes} index={index}>
            <AppText variant="micro" weight="regular" color="textMuted" allowFontScaling={false}>
              {formatMinute(minute)}
            </AppText>
          </Mark>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 16 },
  mark: { position: 'absolute', width: MARK_WIDTH, marginLeft: -MARK_WIDTH / 2, alignItems: 'center' },
});
