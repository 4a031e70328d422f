import { inject, Injectable } from '@angular/core';
import { NavigationEnd, NavigationStart, Router } from '@angular/router';
import { ActionSheetController } from '@ionic/angular/action-sheet-controller';
import { AlertController } from '@ionic/angular/alert-controller';
import { filter, merge, Subject, take } from 'rxjs';
import type { Words } from '../../words/message';
import { Language } from '../data/language';

interface Question {
  header: Words;
  message: Words;
  confirm: Words;
  decline: Words;
}

type Dialog = Pick<HTMLIonAlertElement, 'present' | 'dismiss' | 'remove' | 'onWillDismiss'>;

const styled = <Button extends { role?: string }>(button: Button) => ({
  ...button,
  cssClass: button.role === 'destructive' ? 'answer danger' : 'answer',
});

/** One dialog at a time. It belongs to the screen that opened it, so any navigation closes it unanswered. */
@Injectable({ providedIn: 'root' })
export class Dialogs {
  private readonly alerts = inject(AlertController);
  private readonly sheets = inject(ActionSheetController);
  private readonly words = inject(Language);
  private readonly opening = new Subject<void>();
  // The question on leaving a form is asked after its navigation's start and answered before its end.
  private readonly interruptions = merge(
    this.opening,
    inject(Router).events.pipe(filter((event) => event instanceof NavigationStart || event instanceof NavigationEnd)),
  );

  async confirm({ header, message, confirm, decline }: Question): Promise<boolean> {
    const buttons = [
      { text: this.words.say(decline), role: 'cancel' },
      { text: this.words.say(confirm), role: 'destructive' },
    ];
    return (await this.show(this.alert(header, message, buttons)))?.role === 'destructive';
  }

  async tell(header: Words, message: Words = ''): Promise<void> {
    await this.show(this.alert(header, message, [{ text: this.words.t('terms.button.ok'), role: 'cancel' }]));
  }

  async choose<T>(header: Words, options: { value: T; text: Words; destructive?: boolean }[]): Promise<T | undefined> {
    const buttons = options.map(({ value, text, destructive }) => ({
      text: this.words.say(text),
      data: value,
      role: destructive ? 'destructive' : undefined,
    }));
    const sheet = this.sheets.create({
      header: this.words.say(header),
      cssClass: 'dialog',
      buttons: [...buttons, { text: this.words.t('terms.button.close'), role: 'cancel' }].map(styled),
    });
    return (await this.show<T>(sheet))?.data;
  }

  async show<T>(creating: Promise<Dialog>): Promise<{ role?: string; data?: T } | undefined> {
    this.opening.next();
    const interrupted = this.interruptions
      .pipe(take(1))
      .subscribe(() => void creating.then((dialog) => dialog.dismiss()));
    const dialog = await creating;
    if (interrupted.closed) {
      dialog.remove();
      return undefined;
    }
    const [answer] = await Promise.all([dialog.onWillDismiss<T>(), dialog.present()]);
    const stands = !interrupted.closed;
    interrupted.unsubscribe();
    return stands ? answer : undefined;
  }

  private async alert(header: Words, message: Words, buttons: { text: string; role: string }[]): Promise<Dialog> {
    const alert = await this.alerts.create({
      header: this.words.say(header),
      message: this.words.say(message),
      buttons: buttons.map(styled),
      cssClass: 'dialog',
      // No variable squares the corners of the other mode's.
      mode: 'md',
    });
    const text = document.getElementById(
      alert.querySelector('[aria-describedby]')?.getAttribute('aria-describedby') ?? '',
    );
    // Ionic would stop it at 266 px on a phone, with no sign that there is more.
    if (text) text.style.maxHeight = 'none';
    alert.addEventListener('ionAlertDidPresent', () => {
      // A keyboard can scroll a long message only if it takes the focus.
      if (text && text.scrollHeight > text.clientHeight) text.tabIndex = 0;
    });
    return alert;
  }
}
