import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { BottomInset } from '@/components/layout/BottomInset';
import { Screen } from '@/components/layout/Screen';
import { useSnackbarClearance } from '@/components/layout/Snackbar';
import { TopBar } from '@/components/layout/TopBar';
import { Perks } from '@/components/paywall/Perks';
import { Plans } from '@/components/paywall/Plans';
import { Subscribed } from '@/components/paywall/Subscribed';
import { Emblem } from '@/components/shared/Emblem';
import { Dismissable } from '@/components/ui/Dismissable';
import { Text } from '@/components/ui/Text';
import { useIsPro, useStores } from '@/hooks/useStores';
import type { ScreenProps } from '../routes';

/** About the height of the plans and their buttons, which a message should not cover. */
const PLANS_HEIGHT = 280;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { pro } = useStores();
  const isPro = useIsPro();
  const isTall = useWindowDimensions().height >= 740;
  useSnackbarClearance(PLANS_HEIGHT);

  useEffect(() => pro.paywallClosed, [pro]);
  useEffect(
    () =>
      pro.subscribe(({ entitlement }, before) => {
        const hasJustPaid = entitlement.isPro && !before.entitlement.isPro && before.busy !== null;
        if (hasJustPaid) navigation.goBack();
      }),
    [pro, navigation],
  );

  return (
    <Screen testID="paywall">
      <Dismissable onDismiss={navigation.goBack} />
      <TopBar leave="close" />
      <ScrollView
        contentContainerClassName={`w-full max-w-[480px] grow self-center px-4 ${isTall ? 'gap-5' : 'gap-2'}`}
      >
        <View className="items-center gap-2">
          {isTall && <Emblem />}
          <Text role="heading" variant="title" align="center">
            {t('pro.title')}
          </Text>
          <Text variant="caption" tone="muted" align="center">
            {t(`reason.${isPro ? 'browse' : route.params.reason}`)}
          </Text>
        </View>
        <Perks />
        <View className="grow justify-end gap-2">
          {isPro ? <Subscribed onDone={() => navigation.goBack()} /> : <Plans />}
          <BottomInset />
        </View>
      </ScrollView>
    </Screen>
  );
}
