import { Haptics, NotificationType } from '@capacitor/haptics';
import { inNativeShell } from './shell';

function buzz(type: NotificationType): void {
  if (inNativeShell()) void Haptics.notification({ type });
}

export const buzzRefused = (): void => buzz(NotificationType.Error);
export const buzzApproved = (): void => buzz(NotificationType.Success);
