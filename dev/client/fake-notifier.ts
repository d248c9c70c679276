import type { NotificationText, Notifier } from '@sparegryde/client/services/notifier/notifier';

export function createFakeNotifier(): Notifier {
  const scheduledNotifications = new Map<string, { atMs: number; text: NotificationText }>();
  return {
    requestPermission: async () => true,
    async schedule(id, atMs, text) {
      scheduledNotifications.set(id, { atMs, text });
    },
    async cancel(id) {
      scheduledNotifications.delete(id);
    },
    registerDevice: async () => 'dev-installation',
  };
}
