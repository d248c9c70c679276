import { openBrowserAsync } from 'expo-web-browser';
import { showErrorToast } from '../components/ui/toast';

/** Opens `url` in the in-app browser. */
export function openUrl(url: string): void {
  openBrowserAsync(url).catch(showErrorToast);
}
