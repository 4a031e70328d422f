import type { DeviceNotification } from '../../rules/notices/notifications';
import { nativeNotifications } from './native-notifications';
import { inNativeShell } from './shell';
import { webNotifications } from './web-notifications';

export type Permission = 'granted' | 'denied' | 'unasked' | 'unsupported';

export interface Notifications {
  permission(): Promise<Permission>;
  /** Call it straight from a tap. */
  ask(): Promise<Permission>;
  show(notifications: DeviceNotification[]): Promise<void>;
  /** Also hears of a tap that launched the app. `keys` are the notices that it told of, where they are known. */
  onTap(open: (path: string, keys?: string[]) => void): void;
  /** Takes back what is showing, scheduled or subscribed to. */
  stop(): Promise<void>;
}

export const notifications: Notifications = inNativeShell() ? nativeNotifications : webNotifications;
