import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tier } from '@data/api/generated/types.gen';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { Skeleton } from '@ui/shared/components/Skeleton';
import { Tag } from '@ui/shared/components/Tag';
import { radii, spacing, useIsLargeText, useStyles, type Theme } from '@ui/shared/theme';

/** Longer prices, such as "Rp 149.000", take the smaller type to fit a third of the screen. */
const MAX_LARGE_PRICE_LENGTH = 5;

interface PlanCardProps {
  tier: Tier;
  price?: string;
  isPriceLoading: boolean;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({ tier, price, isPriceLoading, isCurrent, isSelected, onSelect }: PlanCardProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const name = t(`plans.tiers.${tier}`);
  const period = t(tier === 'free' ? 'plans.always' : 'plans.monthly');
  const label = [name, price && `${price} ${period}`, isCurrent && t('plans.yourPlan')]
    .filter(Boolean)
    .join(', ');

  return (
    <TouchTarget
      role="radio"
      label={label}
      checked={isSelected}
      onPress={onSelect}
      style={[styles.card, !isLargeText && styles.column, isSelected && styles.selected]}
    >
      <View style={styles.header}>
        <AppText variant="subheading">{name}</AppText>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={19}
          color={isSelected ? 'primaryText' : 'textMuted'}
        />
      </View>
      <View style={styles.price}>
        {isPriceLoading ? (
          <Skeleton width="80%" height={20} />
        ) : (
          <AppText variant={price && price.length > MAX_LARGE_PRICE_LENGTH ? 'heading' : 'figure'}>
            {price ?? '—'}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color={isSelected ? 'textSecondary' : 'textMuted'}>
        {period}
      </AppText>
      {isCurrent && <Tag label={t('plans.yourPlan')} style={styles.tag} />}
    </TouchTarget>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    column: { flex: 1 },
    card: {
      justifyContent: 'flex-start',
      paddingTop: spacing.lg + 1,
      paddingBottom: spacing.md + 1,
      paddingHorizontal: spacing.md + 3,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: {
      borderColor: colors.primaryText,
      outlineWidth: 1,
      outlineStyle: 'solid',
      outlineColor: colors.primaryText,
      backgroundColor: colors.primaryTint,
    },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
    price: { minHeight: 28, justifyContent: 'center', marginTop: spacing.md },
    tag: { position: 'absolute', top: -13, alignSelf: 'center', borderWidth: 1, borderColor: colors.outline },
  });
