export { DiscountCodeSheet } from './components/DiscountCodeSheet';
export { DowngradeBanner } from './components/DowngradeBanner';
export { LegalLinks } from './components/LegalLinks';
export { PurchaseOutcomeBanner } from './components/PurchaseOutcomeBanner';
export { useAccount, useUpdateAccount } from './hooks/useAccount';
export { useOpenUrl } from './hooks/useOpenUrl';
export { useStoreCheckout } from './hooks/useStoreCheckout';
export { useTransactionSync } from './hooks/useTransactionSync';
export { AccountScreen } from './screens/AccountScreen';
