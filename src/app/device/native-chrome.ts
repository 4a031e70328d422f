import { App } from '@capacitor/app';
import { StatusBar, Style } from '@capacitor/status-bar';
import type { Platform } from '@ionic/angular/platform';

/** Only for the native shell: the status bar plugin throws on the web. */
export function setUpNativeChrome(platform: Platform, canGoBack: () => boolean): void {
  const dark = matchMedia('(prefers-color-scheme: dark)');
  const styleStatusBar = () => void StatusBar.setStyle({ style: dark.matches ? Style.Dark : Style.Light });
  styleStatusBar();
  dark.addEventListener('change', styleStatusBar);

  // Ionic closes dialogs at a higher priority and goes back a screen at a lower one.
  platform.backButton.subscribeWithPriority(1, (goBack) => (canGoBack() ? goBack() : App.minimizeApp()));
}
