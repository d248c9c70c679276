import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';
import { i18n } from '../../locales/i18n';
import { getErrorText } from '../../services/error-text';

const UNDO_DURATION_MS = 7000;

export function showToast(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  toast.success(message);
}

export function showInfoToast(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  toast.info(message);
}

export function showErrorToast(error: unknown): void {
  const message = getErrorText(error);
  AccessibilityInfo.announceForAccessibility(message);
  toast.error(message);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  AccessibilityInfo.announceForAccessibility(message);
  const toastId = toast.success(message, {
    duration: UNDO_DURATION_MS,
    action: {
      label: i18n.t('undo'),
      onClick() {
        toast.dismiss(toastId);
        onUndo();
      },
    },
  });
}
