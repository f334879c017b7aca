import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Match, MatchEvent } from '@data/api/generated/types.gen';
import type { MatchTab } from '@ui/app/navigation/routes';
import { AppText } from '@ui/shared/components/AppText';
import { IconButton } from '@ui/shared/components/IconButton';
import { LeagueFlag } from '@ui/shared/components/LeagueFlag';
import { StackHeader } from '@ui/shared/components/StackHeader';
import { TITLE_BAR_HEIGHT } from '@ui/shared/components/TitleBar';
import { COMPACT_FONT_SCALE, FontScaleLimit, MIN_TOUCH_SIZE, spacing, useIsNarrow } from '@ui/shared/theme';
import { DETAIL_TABS_HEIGHT, DetailTabs } from './DetailTabs';
import { HeaderGradient } from './HeaderGradient';
import { CompactScoreboard, Scoreboard } from './Scoreboard';

/** Below this window width, divided by the font scale, the round would truncate. */
const MIN_WIDTH_WITH_ROUND = 360;

interface MatchHeaderProps {
  match: Match;
  events: readonly MatchEvent[];
  hasReplay: boolean;
  tab: MatchTab;
  onSelectTab: (tab: MatchTab) => void;
  /** 0 is expanded and 1 is collapsed. */
  collapseProgress: DerivedValue<number>;
  scoreboardHeight: number;
  onScoreboardHeightChange: (height: number) => void;
}

/** Takes its collapsed height in the layout, and overflows it while expanded. */
export function MatchHeader(props: MatchHeaderProps) {
  const { match, events, hasReplay, tab, onSelectTab, collapseProgress, scoreboardHeight } = props;
  const insets = useSafeAreaInsets();
  const heightStyle = useAnimatedStyle(() => ({ height: scoreboardHeight * (1 - collapseProgress.get()) }));
  const expandedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(collapseProgress.get(), [0, 0.6], [1, 0], 'clamp'),
  }));
  const collapsedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(collapseProgress.get(), [0.6, 1], [0, 1], 'clamp'),
  }));

  const title = (
    <>
      {hasReplay && <View style={styles.replayButtonBalance} />}
      <Animated.View style={[styles.league, expandedStyle]}>
        <LeagueTitle match={match} />
      </Animated.View>
      <Animated.View
        aria-hidden
        style={[styles.compactScoreboard, { left: hasReplay ? MIN_TOUCH_SIZE : 0 }, collapsedStyle]}
      >
        <CompactScoreboard match={match} />
      </Animated.View>
    </>
  );
  return (
    <FontScaleLimit value={COMPACT_FONT_SCALE}>
      <View style={{ height: insets.top + TITLE_BAR_HEIGHT + DETAIL_TABS_HEIGHT }} />
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <HeaderGradient homeTeam={match.homeTeam} awayTeam={match.awayTeam} />
        <StackHeader title={title} trailing={<HeaderActions match={match} hasReplay={hasReplay} />} />
        <Animated.View style={[styles.scoreboardClip, heightStyle, expandedStyle]}>
          <View
            style={styles.scoreboard}
            onLayout={({ nativeEvent: { layout } }) =>
              layout.height > 0 && props.onScoreboardHeightChange(layout.height)
            }
          >
            <Scoreboard match={match} events={events} />
          </View>
        </Animated.View>
        <DetailTabs selectedTab={tab} onSelect={onSelectTab} />
      </View>
    </FontScaleLimit>
  );
}

function LeagueTitle({ match: { league, round } }: { match: Match }) {
  const { t } = useTranslation();
  const showsRound = !useIsNarrow(MIN_WIDTH_WITH_ROUND);
  const roundLabel = round !== null && /^\d+$/.test(round) ? t('matchDetail.round', { round }) : round;
  return (
    <>
      <LeagueFlag country={league.country} />
      <AppText variant="label" numberOfLines={1} style={styles.leagueName}>
        {league.name}
        {showsRound && roundLabel !== null && (
          <AppText variant="label" weight="regular" color="textSecondary">
            {` · ${roundLabel}`}
          </AppText>
        )}
      </AppText>
    </>
  );
}

function HeaderActions({ match, hasReplay }: Pick<MatchHeaderProps, 'match' | 'hasReplay'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {hasReplay && (
        <IconButton
          icon="motion-play-outline"
          label={t('matchDetail.replay')}
          onPress={() => navigation.navigate('Replay', { matchId: match.id })}
        />
      )}
      <IconButton
        icon="bell-plus-outline"
        label={t('matchDetail.newAlert')}
        onPress={() => navigation.navigate('AlertBuilder', { leagueId: match.leagueId })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A drag that starts on the scoreboard reaches the scroll view beneath it.
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  league: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  leagueName: { flexShrink: 1 },
  // Centres the title against the second button, and shrinks before the title does.
  replayButtonBalance: { width: MIN_TOUCH_SIZE, flexShrink: 1000 },
  compactScoreboard: { position: 'absolute', right: 0, alignItems: 'center' },
  scoreboardClip: { overflow: 'hidden', pointerEvents: 'none' },
  scoreboard: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
