import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Account, Plan } from '@data/api/generated/types.gen';
import { DiscountCodeSheet, LegalLinks, PurchaseOutcomeBanner } from '@ui/features/account';
import { AppText } from '@ui/shared/components/AppText';
import { Banner } from '@ui/shared/components/Banner';
import { Screen } from '@ui/shared/components/Screen';
import { TextLink } from '@ui/shared/components/TextLink';
import { useIsOffline } from '@ui/shared/hooks/useIsOffline';
import { spacing, useIsLargeText } from '@ui/shared/theme';
import { usePlanPicker } from '../hooks/usePlanPicker';
import { ComparisonTable } from './ComparisonTable';
import { PlanActionButton } from './PlanActionButton';
import { PlanCard } from './PlanCard';

interface PlanPickerProps {
  account: Account;
  plans: Plan[];
  header: ReactNode;
  /** Shown above the plans. */
  children: ReactNode;
}

export function PlanPicker({ account, plans, header, children }: PlanPickerProps) {
  const { t } = useTranslation();
  const { selectedTier, action, checkout, pricesQuery, getPrice, selectTier, runAction } =
    usePlanPicker(account);
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const areLinksDisabled = useIsOffline() || checkout.runningKind !== undefined;

  const footer = (
    <View style={styles.footer}>
      <PurchaseOutcomeBanner outcome={checkout.outcome} tier={account.tier} />
      <PlanActionButton
        action={action}
        price={getPrice(selectedTier)}
        isPriceLoading={pricesQuery.isLoading}
        isBusy={checkout.runningKind !== undefined}
        onPress={runAction}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {t('plans.renewalTerms')}
      </AppText>
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      {children}
      {pricesQuery.isLoadingError && (
        <Banner
          tone="danger"
          message={t('plans.pricesFailed')}
          actionLabel={t('components.retry')}
          onAction={() => void pricesQuery.refetch()}
        />
      )}
      <View
        role="radiogroup"
        aria-label={t('plans.title')}
        style={[styles.cards, isLargeText ? styles.stackedCards : styles.row]}
      >
        {plans.map(({ tier }) => (
          <PlanCard
            key={tier}
            tier={tier}
            price={getPrice(tier)}
            isPriceLoading={pricesQuery.isLoading}
            isCurrent={tier === account.tier}
            isSelected={tier === selectedTier}
            onSelect={() => selectTier(tier)}
          />
        ))}
      </View>
      <ComparisonTable plans={plans} selectedTier={selectedTier} />
      <View style={styles.links}>
        <View style={!isLargeText && styles.row}>
          <TextLink
            label={t(checkout.runningKind === 'restore' ? 'plans.restoring' : 'plans.restore')}
            disabled={areLinksDisabled}
            onPress={() => checkout.start({ kind: 'restore' })}
            style={styles.storeLink}
          />
          <TextLink
            label={t('account.code.title')}
            disabled={areLinksDisabled}
            onPress={() => setIsCodeSheetOpen(true)}
            style={styles.storeLink}
          />
        </View>
        <LegalLinks />
      </View>
      <DiscountCodeSheet
        account={account}
        visible={isCodeSheetOpen}
        onClose={() => setIsCodeSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cards: { gap: spacing.md, marginTop: spacing.lg },
  stackedCards: { gap: spacing.xxl },
  links: { marginTop: -spacing.md, marginBottom: -spacing.xl },
  storeLink: { flexGrow: 1 },
  footer: { gap: spacing.md },
});
