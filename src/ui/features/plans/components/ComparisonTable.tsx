import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Plan, Tier } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { ValueRow } from '@ui/shared/components/ValueRow';
import { radii, spacing, useIsLargeText, useIsNarrow, useStyles, type Theme } from '@ui/shared/theme';

const FEATURES = ['activeAlerts', 'backtests', 'questions', 'regenerations', 'scores'] as const;
const COLUMN_PERCENT = 20;
/** Below this window width, divided by the font scale, an icon replaces "Unlimited". */
const NARROW_WIDTH = 375;

type Feature = (typeof FEATURES)[number];
type FeatureValue = number | 'unlimited' | 'included' | 'notIncluded';

interface ComparisonTableProps {
  plans: Plan[];
  selectedTier: Tier;
}

function getFeatureValue({ limits }: Plan, feature: Feature): FeatureValue {
  if (feature === 'scores') return 'included';
  const limit = limits[feature];
  if (limit === null) return 'unlimited';
  return limit === 0 ? 'notIncluded' : limit;
}

function describeValue(t: TFunction, value: FeatureValue): string {
  return typeof value === 'number' ? String(value) : t(`plans.${value}`);
}

export function ComparisonTable({ plans, selectedTier }: ComparisonTableProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  if (isLargeText)
    return FEATURES.map(feature => (
      <FeatureCard key={feature} feature={feature} plans={plans} selectedTier={selectedTier} />
    ));

  const columnsToTheRight = plans.length - 1 - plans.findIndex(plan => plan.tier === selectedTier);

  return (
    <Card padded={false}>
      <View style={styles.table}>
        <View style={[styles.highlight, { right: `${columnsToTheRight * COLUMN_PERCENT}%` }]} />
        <View aria-hidden style={styles.headerRow}>
          {plans.map(({ tier }) => (
            <Cell key={tier}>
              <AppText variant="label" color={tier === selectedTier ? 'primaryText' : 'textMuted'}>
                {t(`plans.tiers.${tier}`)}
              </AppText>
            </Cell>
          ))}
        </View>
        {FEATURES.map(feature => (
          <FeatureRow key={feature} feature={feature} plans={plans} selectedTier={selectedTier} />
        ))}
      </View>
    </Card>
  );
}

function FeatureCard({ feature, plans, selectedTier }: ComparisonTableProps & { feature: Feature }) {
  const { t } = useTranslation();
  return (
    <Card title={t(`plans.features.${feature}.name`)} trailing={t(`plans.features.${feature}.period`)}>
      {plans.map(plan => (
        <ValueRow key={plan.tier} label={t(`plans.tiers.${plan.tier}`)}>
          <AppText
            weight={plan.tier === selectedTier ? 'bold' : 'medium'}
            color={plan.tier === selectedTier ? 'primaryText' : 'text'}
          >
            {describeValue(t, getFeatureValue(plan, feature))}
          </AppText>
        </ValueRow>
      ))}
    </Card>
  );
}

function FeatureRow({ feature, plans, selectedTier }: ComparisonTableProps & { feature: Feature }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const name = t(`plans.features.${feature}.name`);
  const period = t(`plans.features.${feature}.period`);
  const spokenValues = plans.map(
    plan => `${t(`plans.tiers.${plan.tier}`)}: ${describeValue(t, getFeatureValue(plan, feature))}`,
  );

  return (
    <View accessible aria-label={`${name} ${period}. ${spokenValues.join(', ')}`} style={styles.row}>
      <View style={styles.feature}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption" color="textMuted">
          {period}
        </AppText>
      </View>
      {plans.map(plan => (
        <Cell key={plan.tier}>
          <CellValue value={getFeatureValue(plan, feature)} isSelected={plan.tier === selectedTier} />
        </Cell>
      ))}
    </View>
  );
}

function Cell({ children }: { children: ReactNode }) {
  return <View style={useStyles(createStyles).cell}>{children}</View>;
}

function CellValue({ value, isSelected }: { value: FeatureValue; isSelected: boolean }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow(NARROW_WIDTH);
  const color = isSelected ? 'text' : 'textSecondary';
  if (value === 'included')
    return <Icon name="check" size={18} color={isSelected ? 'primaryText' : 'textSecondary'} />;
  if (value === 'notIncluded') return <Icon name="minus" size={18} color="textMuted" />;
  if (value === 'unlimited' && isNarrow) return <Icon name="infinity" size={20} color={color} />;
  return (
    <AppText
      variant={value === 'unlimited' ? 'micro' : 'body'}
      weight={isSelected ? 'bold' : 'medium'}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      tabular
    >
      {value === 'unlimited' ? t('plans.unlimited') : value}
    </AppText>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    table: { marginVertical: spacing.xs, marginLeft: spacing.xl - 1, marginRight: spacing.xs },
    highlight: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: `${COLUMN_PERCENT}%`,
      borderRadius: radii.tile,
      backgroundColor: colors.primaryTint,
    },
    headerRow: { minHeight: 36, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    feature: { flex: 1, paddingVertical: spacing.sm },
    cell: { width: `${COLUMN_PERCENT}%`, alignItems: 'center' },
  });
