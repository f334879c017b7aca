import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, type SharedValue } from 'react-native-reanimated';
import type { Match } from '@data/api/generated/types.gen';
import type { MatchListItem } from '@domain/matchList';
import { TITLE_BAR_HEIGHT } from '@ui/shared/components/TitleBar';
import { usePullToRefresh } from '@ui/shared/hooks/usePullToRefresh';
import { useFrozenDuringTouch } from '../hooks/useFrozenDuringTouch';
import { BackToTopButton } from './BackToTopButton';
import { FastScrollHandle } from './FastScrollHandle';
import { MatchListRow } from './MatchListRow';

type Item = MatchListItem<Match>;

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList<Item>);

const BACK_TO_TOP_CLEARANCE = 64;
// During a fling FlashList mounts the rows that lie ahead, and by default keeps them all afterwards.
const MAX_SPARE_ROW_COUNT = 10;
// FlashList chooses the sticky header in JavaScript, so its offset is driven there too and the two stay in step.
const STICKY_HEADER_CONFIG = { useNativeDriver: false };
// Near the top, a match that goes live comes into view. Further down, the rows on screen stay in place.
const VISIBLE_POSITION_CONFIG = { autoscrollToTopThreshold: TITLE_BAR_HEIGHT };
const getItemKey = (item: Item) => item.key;
const getItemType = (item: Item) => item.type;

interface MatchListProps {
  items: Item[];
  freshnessLabel: string;
  alwaysShowsValue: boolean;
  /** Written by the list, and read by the header that overlaps its first TITLE_BAR_HEIGHT points. */
  scrollOffset: SharedValue<number>;
  onOpenMatch: (matchId: string) => void;
  onRefresh: () => unknown;
}

export function MatchList(props: MatchListProps) {
  const { freshnessLabel, alwaysShowsValue, scrollOffset, onOpenMatch, onRefresh } = props;
  const { t } = useTranslation();
  const { items, touchHandlers, dragHandlers } = useFrozenDuringTouch(props.items);
  const refreshProps = usePullToRefresh(onRefresh);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  const onScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  useEffect(() => () => scrollOffset.set(0), [scrollOffset]);

  const groupIndices = useMemo(
    () => items.flatMap((item, index) => (item.type === 'group' ? [index] : [])),
    [items],
  );
  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <MatchListRow
        item={item}
        freshnessLabel={freshnessLabel}
        alwaysShowsValue={alwaysShowsValue}
        onOpenMatch={onOpenMatch}
      />
    ),
    [freshnessLabel, alwaysShowsValue, onOpenMatch],
  );
  const lastIndex = items.length - 1;
  // Unlike scrollToOffset, scrollToIndex does not mount the rows between the old and the new position.
  const scrollToFraction = useCallback(
    (fraction: number) =>
      void listRef.current?.scrollToIndex({
        index: Math.round(fraction * lastIndex),
        viewPosition: fraction,
        viewOffset: fraction * BACK_TO_TOP_CLEARANCE - (1 - fraction) * TITLE_BAR_HEIGHT,
        animated: false,
      }),
    [lastIndex],
  );
  const getGroupLabel = (fraction: number) => {
    const item = items[Math.round(fraction * lastIndex)];
    return item ? t(`matches.groups.${item.group}`) : '';
  };

  return (
    <View style={styles.fill} onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}>
      <View style={styles.fill} {...touchHandlers}>
        <AnimatedFlashList
          ref={listRef}
          testID="match-list"
          data={items}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          maxItemsInRecyclePool={MAX_SPARE_ROW_COUNT}
          stickyHeaderIndices={groupIndices}
          stickyHeaderConfig={STICKY_HEADER_CONFIG}
          maintainVisibleContentPosition={VISIBLE_POSITION_CONFIG}
          onScroll={onScroll}
          scrollEventThrottle={16}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          showsVerticalScrollIndicator={false}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          refreshControl={<RefreshControl {...refreshProps} progressViewOffset={TITLE_BAR_HEIGHT} />}
          contentContainerStyle={styles.content}
          {...dragHandlers}
        />
      </View>
      {contentHeight > 1.5 * viewportHeight && viewportHeight > 0 && (
        <>
          <FastScrollHandle
            scrollOffset={scrollOffset}
            viewportHeight={viewportHeight}
            contentHeight={contentHeight}
            getLabel={getGroupLabel}
            onScrollTo={scrollToFraction}
          />
          <BackToTopButton
            scrollOffset={scrollOffset}
            threshold={viewportHeight}
            onPress={() => scrollToFraction(0)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingTop: TITLE_BAR_HEIGHT, paddingBottom: BACK_TO_TOP_CLEARANCE },
});
