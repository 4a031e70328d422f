import { forServiceWorker, type PushAddress } from '../../rules/notices/notifications';
import type { Notifications, Permission } from './notifications';

/** Longer than a launch takes. An older tap was never followed, and would now come as a surprise. */
const TAP_LASTS_MS = 60_000;

/** Not so over plain http, or in Safari on an iPhone until the app is on the Home Screen. */
const supported = () => 'Notification' in window && 'serviceWorker' in navigator;

const permissionOf = (state: NotificationPermission): Permission => (state === 'default' ? 'unasked' : state);

/** The service worker notes each tap, for a page that is not listening yet. */
async function takeNotedTap(): Promise<string | undefined> {
  const note = await caches.match('/tap', { cacheName: 'banquet-tap' });
  if (!note) return undefined;
  const { path, at } = (await note.json()) as { path: string; at: number };
  return (await caches.delete('banquet-tap')) && Date.now() - at < TAP_LASTS_MS ? path : undefined;
}

export const webNotifications: Notifications = {
  permission: () => Promise.resolve(supported() ? permissionOf(Notification.permission) : 'unsupported'),
  ask: () => Notification.requestPermission().then(permissionOf),

  async show(notifications) {
    const worker = await navigator.serviceWorker.ready;
    for (const { title, ...options } of notifications.map(forServiceWorker))
      await worker.showNotification(title, options);
  },

  onTap(open) {
    if (!supported()) return;
    void takeNotedTap().then((path) => path && open(path), console.warn);
    navigator.serviceWorker.addEventListener('message', ({ data }: MessageEvent<{ tapped?: string }>) => {
      if (!data.tapped) return;
      open(data.tapped);
      takeNotedTap().catch(console.warn);
    });
  },

  async stop() {
    const worker = supported() ? await navigator.serviceWorker.getRegistration() : undefined;
    if (!worker) return;
    for (const notification of await worker.getNotifications()) notification.close();
    if ('PushManager' in window) await (await worker.pushManager.getSubscription())?.unsubscribe();
  },
};

/** Rejects if the browser has no push service, or cannot reach it. `afresh` gives up the address that it holds. */
export async function subscribeToPush(applicationServerKey: string, { afresh = false } = {}): Promise<PushAddress> {
  const { pushManager } = await navigator.serviceWorker.ready;
  if (afresh) await (await pushManager.getSubscription())?.unsubscribe();
  try {
    return (await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey })).toJSON() as PushAddress;
  } catch (error) {
    // The browser holds a subscription for another key: the server's is new.
    if (afresh || !(error instanceof DOMException && error.name === 'InvalidStateError')) throw error;
    return subscribeToPush(applicationServerKey, { afresh: true });
  }
}
