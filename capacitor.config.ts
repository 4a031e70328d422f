import type { CapacitorConfig } from '@capacitor/cli';
import { KeyboardResize } from '@capacitor/keyboard';

const config: CapacitorConfig = {
  appId: 'com.conferencebanquet.app',
  appName: 'Banquet',
  webDir: 'dist/app',
  // A debug build would otherwise write plugin calls, and so whole event orders, to the device's log.
  loggingBehavior: 'none',
  // The oldest that the app is built for.
  android: { minWebViewVersion: 111 },
  plugins: {
    // The web view shrinks, which keeps a form's footer above the keyboard. On Android, Capacitor does that itself.
    Keyboard: { resize: KeyboardResize.Native, autoBackdropColor: 'dom' },
    LocalNotifications: { smallIcon: 'ic_stat_banquet', iconColor: '#1b2a47' },
  },
};

export default config;
