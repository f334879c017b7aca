import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { durationsMs, useTheme } from '@ui/shared/theme';

const fadeAnimation = { animationName: { from: { opacity: 1 } }, animationDuration: durationsMs.flash };

/** Tints its parent when `goalCount` rises. A recycled row receives another `matchId`, which is not a goal. */
export function GoalFlash({ matchId, goalCount }: { matchId: string; goalCount: number }) {
  const { colors } = useTheme();
  const [previous, setPrevious] = useState({ matchId, goalCount, isGoal: false });
  if (previous.matchId !== matchId || previous.goalCount !== goalCount) {
    setPrevious({
      matchId,
      goalCount,
      isGoal: previous.matchId === matchId && goalCount > previous.goalCount,
    });
  }
  if (!previous.isGoal) return null;
  return (
    <Animated.View
      key={goalCount}
      testID="goal-flash"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.primaryTint, opacity: 0 }, fadeAnimation]}
    />
  );
}
