import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { openSubscriptionPage } from '@/services/subscriptionPage';
import { useFormat } from './useLocale';
import { useStores } from './useStores';

/** The plan and its date in words, and the way to manage it: the store's page for a subscriber, else the Paywall. */
export function useSubscription(): { summary: string; manage(): void } {
  const { t } = useTranslation();
  const { pro, notices } = useStores();
  const format = useFormat();
  const { isPro, productId, expiresAt } = useStore(pro, (state) => state.entitlement);
  if (!isPro) return { summary: t('pro.free'), manage: pro.openPaywall };

  const plan = t(`pro.${productId ?? 'badge'}`);
  return {
    summary: expiresAt === null ? plan : `${plan} · ${t('pro.paidUntil', { date: format.date(expiresAt) })}`,
    manage: () => void openSubscriptionPage().catch(() => notices.tell('failed')),
  };
}
