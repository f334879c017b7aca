import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { League } from '@data/api/generated/types.gen';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { LeagueFlag } from '@ui/shared/components/LeagueFlag';
import { radii, spacing, useStyles, type Theme } from '@ui/shared/theme';

interface FollowLeagueRowProps {
  league: League;
  isFollowed: boolean;
  disabled: boolean;
  onChange: (isFollowed: boolean) => void;
}

export function FollowLeagueRow({ league, isFollowed, disabled, onChange }: FollowLeagueRowProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { name, country } = league;
  return (
    <TouchTarget
      role="checkbox"
      label={t('leagues.search.followLeague', { name, country })}
      checked={isFollowed}
      disabled={disabled}
      onPress={() => onChange(!isFollowed)}
      style={styles.row}
    >
      <LeagueFlag country={country} size={28} />
      <View style={styles.names}>
        <AppText variant="subheading" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {country}
        </AppText>
      </View>
      <Icon
        name={isFollowed ? 'check-circle' : 'plus-circle-outline'}
        size={26}
        color={isFollowed && !disabled ? 'primaryText' : 'textMuted'}
      />
    </TouchTarget>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      marginBottom: spacing.md,
      paddingVertical: spacing.md + 2,
      paddingHorizontal: spacing.xl - 1,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    names: { flex: 1 },
  });
