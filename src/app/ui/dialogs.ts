import { inject, Injectable } from '@angular/core';
import { NavigationEnd, NavigationStart, Router } from '@angular/router';
import { ActionSheetController } from '@ionic/angular/action-sheet-controller';
import { AlertController } from '@ionic/angular/alert-controller';
import { filter, merge, Subject, take } from 'rxjs';

export interface Question {
  header: string;
  message: string;
  confirm: string;
  decline: string;
}

type Dialog = Pick<HTMLIonAlertElement, 'present' | 'dismiss' | 'remove' | 'onWillDismiss'>;

/** One dialog at a time. It belongs to the screen that opened it, so any navigation closes it unanswered. */
@Injectable({ providedIn: 'root' })
export class Dialogs {
  private readonly alerts = inject(AlertController);
  private readonly sheets = inject(ActionSheetController);
  private readonly opening = new Subject<void>();
  // The question on leaving a form is asked after its navigation's start and answered before its end.
  private readonly interruptions = merge(
    this.opening,
    inject(Router).events.pipe(filter((event) => event instanceof NavigationStart || event instanceof NavigationEnd)),
  );

  async confirm({ header, message, confirm, decline }: Question): Promise<boolean> {
    const buttons = [
      { text: decline, role: 'cancel' },
      { text: confirm, role: 'destructive' },
    ];
    return (await this.show(this.alerts.create({ header, message, buttons })))?.role === 'destructive';
  }

  async tell(header: string, message?: string): Promise<void> {
    await this.show(this.alerts.create({ header, message, buttons: ['OK'] }));
  }

  async choose<T>(header: string, options: { value: T; text: string; destructive: boolean }[]): Promise<T | undefined> {
    const buttons = options.map(({ value, text, destructive }) => ({
      text,
      data: value,
      role: destructive ? 'destructive' : undefined,
    }));
    const sheet = this.sheets.create({ header, buttons: [...buttons, { text: 'Close', role: 'cancel' }] });
    return (await this.show<T>(sheet))?.data;
  }

  private async show<T>(creating: Promise<Dialog>): Promise<{ role?: string; data?: T } | undefined> {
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
}
