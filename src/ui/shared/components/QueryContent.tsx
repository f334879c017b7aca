import { ApiError } from '@data/api/ApiError';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatDate, formatTime, toIsoDay } from '../format/dates';
import { useErrorWithCountdown } from '../hooks/useErrorWithCountdown';
import { useIsOffline } from '../hooks/useIsOffline';
import { spacing } from '../theme';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { SkeletonCard } from './Skeleton';

type QueryState<Data = unknown> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'dataUpdatedAt' | 'isFetching'
> & { refetch: () => unknown };

function formatUpdateTime(updatedAt: number): string {
  const time = formatTime(updatedAt);
  return toIsoDay(updatedAt) === toIsoDay(new Date()) ? time : `${formatDate(updatedAt)}, ${time}`;
}

/** Says that the cached data on screen could not be refreshed. Renders nothing otherwise. */
export function StaleDataBanner({ query, style }: { query: QueryState; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (query.data === undefined || !(isOffline || query.error)) return null;
  const time = formatUpdateTime(query.dataUpdatedAt);
  return (
    <Banner
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? 'cloud-off-outline' : undefined}
      message={t(isOffline ? 'components.offline' : 'components.refreshFailed', { time })}
      actionLabel={t('components.retry')}
      onAction={() => void query.refetch()}
      style={style}
    />
  );
}

function LoadFailure({ query, title }: { query: QueryState; title?: string }) {
  const { t } = useTranslation();
  const errorMessage = useErrorWithCountdown(query.error);
  const errorKind = query.error instanceof ApiError ? query.error.kind : undefined;
  const getCause = () => {
    if (errorKind === 'timeout')
      return { icon: 'timer-sand', message: t('components.loadFailure.timeout') } as const;
    if (errorKind === 'network') {
      return { icon: 'cloud-off-outline', message: t('components.loadFailure.offline') } as const;
    }
    return { icon: 'alert-outline', message: errorMessage } as const;
  };
  return (
    <EmptyState
      {...getCause()}
      tone="danger"
      title={title ?? t('components.loadFailed')}
      actionLabel={t('components.tryAgain')}
      actionIcon="refresh"
      onAction={() => void query.refetch()}
    />
  );
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** The headline when nothing could be loaded, such as "Matches didn’t load". */
  errorTitle?: string;
  /** False when the screen places StaleDataBanner itself. */
  showsBanner?: boolean;
  bannerStyle?: StyleProp<ViewStyle>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, under a banner when it is stale; without data, its skeleton or its failure. */
export function QueryContent<Data>(props: QueryContentProps<Data>) {
  const { query, skeleton = <SkeletonCard />, errorTitle, showsBanner = true, bannerStyle, children } = props;
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return (
      <>
        {showsBanner && <StaleDataBanner query={query} style={bannerStyle} />}
        {children(query.data)}
      </>
    );
  }
  if (query.error && !query.isFetching) return <LoadFailure query={query} title={errorTitle} />;
  return (
    <View accessible role="progressbar" aria-label={t('components.loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg } });
