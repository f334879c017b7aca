import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Regeneration } from '@data/api/generated/types.gen';
import { useAccount } from '@ui/features/account';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { Banner } from '@ui/shared/components/Banner';
import { Button } from '@ui/shared/components/Button';
import { Icon } from '@ui/shared/components/Icon';
import { TextLink } from '@ui/shared/components/TextLink';
import { formatCountdown } from '@ui/shared/format/dates';
import { useCountdown } from '@ui/shared/hooks/useCountdown';
import { useErrorWithCountdown } from '@ui/shared/hooks/useErrorWithCountdown';
import { useIsOffline } from '@ui/shared/hooks/useIsOffline';
import { radii, spacing, useIsLargeText, useStyles, type Theme } from '@ui/shared/theme';
import { useRegenerate } from '../hooks/useRegenerate';

function useOpenPlans() {
  const navigation = useNavigation();
  return () => navigation.navigate('Plans', { limit: 'regenerations' });
}

function LockedButton() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const linkText = (
    <AppText variant="label" color="guru">
      {t('predictions.regenerate.seePlans')}
    </AppText>
  );
  return (
    <TouchTarget
      role="button"
      label={t('predictions.regenerate.lockedLabel')}
      style={styles.lockedButton}
      onPress={useOpenPlans()}
    >
      <Icon name="lock-outline" color="guru" />
      <View style={styles.lockedTexts}>
        <AppText weight="semibold">{t('predictions.regenerate.action')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('predictions.regenerate.includedPlans')}
        </AppText>
        {isLargeText && linkText}
      </View>
      {!isLargeText && linkText}
      <Icon name="chevron-right" size={18} color="guru" />
    </TouchTarget>
  );
}

/** Renders nothing on the highest tier. */
function UpgradeLink() {
  const { t } = useTranslation();
  const openPlans = useOpenPlans();
  const { data: account } = useAccount();
  if (account?.tier !== 'striker') return null;
  return <TextLink label={t('predictions.regenerate.seePlans')} color="guru" onPress={openPlans} />;
}

interface RegenerateControlProps {
  matchId: string;
  regeneration: Regeneration;
  /** When `regeneration` arrived, in epoch milliseconds. */
  fetchedAt: number;
}

export function RegenerateControl({ matchId, regeneration, fetchedAt }: RegenerateControlProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { regenerate, isPending, error } = useRegenerate(matchId);
  const errorMessage = useErrorWithCountdown(error);
  const { state, limit, usedCount, retryAfterSeconds } = regeneration;
  // Relative to `fetchedAt`, the deadline does not depend on the device's clock being correct.
  const cooldownSeconds = useCountdown(retryAfterSeconds && fetchedAt + retryAfterSeconds * 1000);
  if (state === 'notLive') return null;
  if (state === 'locked') return <LockedButton />;

  const getDisabledReason = () => {
    if (state === 'limitReached')
      return { icon: 'cancel', label: t('predictions.regenerate.limitReached') } as const;
    if (isOffline) return { icon: 'cloud-off-outline', label: t('predictions.regenerate.offline') } as const;
    if (cooldownSeconds === 0) return undefined;
    const countdown = formatCountdown(cooldownSeconds);
    return { icon: 'timer-outline', label: t('predictions.regenerate.cooldown', { countdown }) } as const;
  };
  const disabledReason = getDisabledReason();

  return (
    <>
      {error && !disabledReason && <Banner tone="danger" message={errorMessage} />}
      <Button
        label={disabledReason?.label ?? t('predictions.regenerate.action')}
        icon={disabledReason?.icon ?? 'refresh'}
        disabled={disabledReason !== undefined}
        loading={isPending}
        onPress={regenerate}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {t('predictions.regenerate.remaining', { remaining: Math.max(0, limit - usedCount), limit })}
      </AppText>
      {state === 'limitReached' && <UpgradeLink />}
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    lockedButton: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.lg,
      borderRadius: radii.button,
      backgroundColor: colors.guruTint,
    },
    lockedTexts: { flex: 1, marginLeft: spacing.sm },
  });
