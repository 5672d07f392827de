import { Linking, Platform } from 'react-native';

export async function openSubscriptionPage(): Promise<void> {
  await Linking.openURL(
    Platform.OS === 'android'
      ? 'https://play.google.com/store/account/subscriptions'
      : 'https://apps.apple.com/account/subscriptions',
  );
}
