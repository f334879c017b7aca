import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Account, Tier } from '@data/api/generated/types.gen';
import { queryKeys } from '@data/query/queryKeys';
import { formatZeroPrice, getPlanAction, getSuggestedTier, SUBSCRIPTION_SETTINGS_URLS } from '@domain/plans';
import { useServices } from '@ui/app/ServicesContext';
import { useOpenUrl, useStoreCheckout } from '@ui/features/account';

export function usePlanPicker(account: Account) {
  const { billing } = useServices();
  const openUrl = useOpenUrl();
  const checkout = useStoreCheckout(account);
  const [selectedTier, setSelectedTier] = useState<Tier>(getSuggestedTier(account.tier));
  const pricesQuery = useQuery({ queryKey: queryKeys.storePrices, queryFn: () => billing.getPlans() });

  const action = getPlanAction({
    currentTier: account.tier,
    selectedTier,
    billingStore: account.subscription?.store,
    deviceStore: billing.store,
  });

  function getPrice(tier: Tier): string | undefined {
    const storePlans = pricesQuery.data ?? [];
    if (tier === 'free') return storePlans[0] && formatZeroPrice(storePlans[0].displayPrice);
    return storePlans.find(plan => plan.tier === tier)?.displayPrice;
  }

  return {
    selectedTier,
    action,
    checkout,
    pricesQuery,
    getPrice,
    selectTier(tier: Tier) {
      if (checkout.runningKind) return;
      checkout.reset();
      setSelectedTier(tier);
    },
    runAction() {
      if ('tier' in action) checkout.start({ kind: 'purchase', tier: action.tier });
      if ('store' in action) openUrl(SUBSCRIPTION_SETTINGS_URLS[action.store]);
    },
  };
}
