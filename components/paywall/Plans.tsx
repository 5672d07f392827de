import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { PLANS, type Plan } from '@/core/model';
import { useStores } from '@/hooks/useStores';
import type { Product } from '@/services/billing';
import { Button } from '../ui/Button';
import { Card, CardButton } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Point } from './Point';

function PlanChoice({ products }: { products: readonly Product[] }): ReactNode {
  const { t } = useTranslation();
  const { pro } = useStores();
  const isBuying = useStore(pro, (state) => state.busy === 'buy');
  const offered = PLANS.flatMap((plan) => products.filter(({ id }) => id === plan));
  const [chosen, choose] = useState<Plan>(offered[0].id);
  return (
    <>
      <View role="radiogroup" aria-label={t('pro.title')} className="gap-2 pb-2">
        {offered.map(({ id, price }) => (
          <CardButton
            key={id}
            testID={`option-${id}`}
            role="radio"
            aria-checked={id === chosen}
            state={id === chosen ? 'selected' : 'plain'}
            onPress={() => choose(id)}
          >
            <Icon
              name={id === chosen ? 'radio-button-checked' : 'radio-button-unchecked'}
              tone={id === chosen ? 'accent' : 'muted'}
            />
            <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
              <Text variant="strong">{t(`pro.${id}`)}</Text>
              <Text variant="strong">{t(`pro.${id}Price`, { price })}</Text>
            </View>
          </CardButton>
        ))}
      </View>
      <Button testID="buy" label={t('pro.subscribe')} busy={isBuying} onPress={() => pro.buy(chosen)} />
      <Text variant="small" tone="muted" align="center">
        {t('pro.terms')}
      </Text>
    </>
  );
}

/** The store's plans at the store's prices, or why there are none. */
export function Plans(): ReactNode {
  const { t } = useTranslation();
  const { pro } = useStores();
  const isRestoring = useStore(pro, (state) => state.busy === 'restore');
  const [products, setProducts] = useState<readonly Product[] | null>(null);
  const isLoading = products === null;

  useEffect(() => {
    if (isLoading) void pro.products().then(setProducts);
  }, [pro, isLoading]);

  return (
    <>
      {isLoading ? (
        <View className="h-[208px] items-center justify-center gap-3">
          <Spinner />
          <Text variant="caption" tone="muted">
            {t('pro.loading')}
          </Text>
        </View>
      ) : products.length ? (
        <PlanChoice products={products} />
      ) : (
        <Card testID="store-unavailable" className="gap-3 p-4">
          <Point icon="cloud-off" title={t('pro.unavailable')} hint={t('pro.unavailableHint')} />
          <Button look="outline" label={t('common.tryAgain')} onPress={() => setProducts(null)} />
        </Card>
      )}
      <Button
        testID="restore"
        look="plain"
        label={t('pro.restore')}
        busy={isRestoring}
        onPress={pro.restore}
      />
    </>
  );
}
