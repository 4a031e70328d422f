import { App } from '@capacitor/app';
import { Capacitor } from '@capacitor/core';
import { Keyboard } from '@capacitor/keyboard';
import { StatusBar, Style } from '@capacitor/status-bar';
import type { Platform } from '@ionic/angular/platform';

/** Only for the native shell: the status bar plugin throws on the web. */
export function setUpNativeChrome(platform: Platform, canGoBack: () => boolean): void {
  const dark = matchMedia('(prefers-color-scheme: dark)');
  const styleStatusBar = () => void StatusBar.setStyle({ style: dark.matches ? Style.Dark : Style.Light });
  styleStatusBar();
  dark.addEventListener('change', styleStatusBar);

  // The plugin hides the bar with Done, without which an iPhone's number pad cannot be closed.
  if (Capacitor.getPlatform() === 'ios') void Keyboard.setAccessoryBarVisible({ isVisible: true });

  // Ionic closes dialogs at a higher priority and goes back a screen at a lower one.
  platform.backButton.subscribeWithPriority(1, (goBack) => (canGoBack() ? goBack() : App.minimizeApp()));
}
