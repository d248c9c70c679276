import * as Haptics from 'expo-haptics';
import noop from 'lodash/noop';

// A device without a haptic engine rejects these calls, which needs no handling.

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(noop);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop);
}
