import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useAction } from '../../hooks/use-action';

const SUBSCRIPTION_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

interface AppStore {
  storeName: string;
  /** Opens the store's own page for cancelling a subscription. */
  openSubscriptions: () => Promise<void>;
}

/** Returns this phone's store. Apple's review rejects an app that names another platform's. */
export function useAppStore(): AppStore {
  const { t } = useTranslation('paywall');
  const storeId = Platform.OS === 'ios' ? 'apple' : 'google';
  const { run } = useAction(async () => {
    await Linking.openURL(SUBSCRIPTION_URLS[storeId]);
  });
  return { storeName: t(`appStores.${storeId}`), openSubscriptions: run };
}
