import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AlertPreview } from '@data/api/generated/types.gen';
import { MatchRow } from '@ui/features/matches';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { BottomSheet } from '@ui/shared/components/BottomSheet';
import { Card } from '@ui/shared/components/Card';
import { Divider } from '@ui/shared/components/Divider';
import { Dot } from '@ui/shared/components/Dot';
import { Icon } from '@ui/shared/components/Icon';
import { TeamBadge } from '@ui/shared/components/TeamBadge';
import { radii, spacing, useStyles, type Theme } from '@ui/shared/theme';

const MAX_BADGE_COUNT = 3;

interface LivePreviewBarProps {
  preview: AlertPreview;
  onOpenMatch: (matchId: string) => void;
}

export function LivePreviewBar({ preview: { liveMatchCount, matches }, onOpenMatch }: LivePreviewBarProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t('alertBuilder.live.count', { count: liveMatchCount });
  const hasMatches = liveMatchCount > 0;
  const color = hasMatches ? 'primaryText' : 'textMuted';

  const openMatch = (matchId: string) => {
    setIsSheetVisible(false);
    onOpenMatch(matchId);
  };

  return (
    <>
      <TouchTarget
        role="button"
        label={label}
        disabled={!hasMatches}
        style={[styles.bar, hasMatches && styles.matchedBar]}
        onPress={() => setIsSheetVisible(true)}
      >
        <Dot color={color} />
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
        <View style={styles.badges}>
          {matches.slice(0, MAX_BADGE_COUNT).map(match => (
            <TeamBadge key={match.id} team={match.homeTeam} size={22} />
          ))}
        </View>
        {hasMatches && <Icon name="chevron-right" color={color} />}
      </TouchTarget>
      <BottomSheet
        visible={isSheetVisible}
        title={t('alertBuilder.live.title')}
        subtitle={
          matches.length < liveMatchCount
            ? t('alertBuilder.live.truncated', { count: matches.length })
            : label
        }
        onClose={() => setIsSheetVisible(false)}
      >
        <Card padded={false}>
          {matches.map((match, index) => (
            <Fragment key={match.id}>
              {index > 0 && <Divider />}
              <MatchRow match={match} onPress={openMatch} />
            </Fragment>
          ))}
        </Card>
      </BottomSheet>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      borderRadius: radii.input,
      backgroundColor: colors.surfaceRaised,
    },
    matchedBar: { backgroundColor: colors.primaryTint },
    label: { flex: 1, marginLeft: spacing.xxs },
    badges: { flexDirection: 'row' },
  });
