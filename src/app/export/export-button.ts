import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Sheet } from '../../sheets/export/sheet';
import { message, type Words } from '../../words/message';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { Attempt } from '../ui/attempt';
import { Dialogs } from '../ui/dialogs';
import { writeInWorker } from './write-in-worker';

/** Shares or downloads a workbook, which is named after its first sheet. The libraries are fetched at the first tap. */
@Component({
  selector: 'app-export-button',
  imports: [IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-button mode="ios" fill="clear" [disabled]="disabled()" [attr.aria-busy]="attempt.busy()" (click)="share()">
      {{ attempt.busy() ? words.t('admin.export.busy') : words.say(label()) }}
    </ion-button>
  `,
})
export class ExportButton {
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  private readonly dialogs = inject(Dialogs);
  readonly sheets = input.required<() => Promise<[Sheet, ...Sheet[]]>>();
  readonly label = input<Words>(message('terms.button.export'));
  /** The file's name, if not its first sheet's and today's date. */
  readonly fileName = input<string>();
  readonly disabled = input(false);

  protected readonly attempt = new Attempt();

  protected async share(): Promise<void> {
    await this.attempt.run(async () => {
      const [sheets, { workbookOf }, { shareFile }] = await Promise.all([
        this.sheets()(),
        import('../../sheets/export/workbook'),
        import('../device/share'),
      ]);
      const workbook = await writeInWorker(workbookOf(sheets, this.words.speaker()));
      const name = this.fileName() ?? `${this.words.say(sheets[0].name)} ${this.hotel.today().date}`;
      await shareFile(new File([workbook], `${name}.xlsx`, { type: workbook.type }));
    }, message('admin.export.failed'));
    if (this.attempt.problem()) await this.dialogs.tell(this.label(), this.attempt.problem());
  }
}
