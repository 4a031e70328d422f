import { inject, Injectable } from '@angular/core';
import { ActionSheetController } from '@ionic/angular/action-sheet-controller';
import { AlertController } from '@ionic/angular/alert-controller';

export interface Question {
  header: string;
  message: string;
  confirm: string;
  decline: string;
}

@Injectable({ providedIn: 'root' })
export class Dialogs {
  private readonly alerts = inject(AlertController);
  private readonly sheets = inject(ActionSheetController);

  async confirm({ header, message, confirm, decline }: Question): Promise<boolean> {
    const buttons = [
      { text: decline, role: 'cancel' },
      { text: confirm, role: 'destructive' },
    ];
    const alert = await this.alerts.create({ header, message, buttons });
    const dismissed = alert.onWillDismiss();
    await alert.present();
    return (await dismissed).role === 'destructive';
  }

  async tell(header: string): Promise<void> {
    await (await this.alerts.create({ header, buttons: ['OK'] })).present();
  }

  async choose<T>(header: string, options: { value: T; text: string; destructive: boolean }[]): Promise<T | undefined> {
    const buttons = options.map(({ value, text, destructive }) => ({
      text,
      data: value,
      role: destructive ? 'destructive' : undefined,
    }));
    const sheet = await this.sheets.create({ header, buttons: [...buttons, { text: 'Close', role: 'cancel' }] });
    const dismissed = sheet.onWillDismiss<T>();
    await sheet.present();
    return (await dismissed).data;
  }
}
