import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { changeTo } from '../../../rules/records/changes';
import { currentBill } from '../../../rules/records/event-file';
import { mayReopen } from '../../../rules/records/permissions';
import type { Row } from '../../../rules/records/records';
import { message } from '../../../words/message';
import { routedEvent } from '../../booking/routed-event';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { ClientPapers } from '../../orders/client/client-papers';
import type { Sheet } from '../../orders/sheet';
import { SheetView } from '../../orders/sheet-view';
import { Attempt } from '../../ui/attempt';
import { Dialogs } from '../../ui/dialogs';
import { Page } from '../../ui/page';
import { billSheet } from './bill-sheet';

@Component({
  selector: 'app-bill-page',
  imports: [IonButton, RouterLink, Page, SheetView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let view = shown();
    <app-page [heading]="words.t('terms.entity.FinalBill')" [back]="routed.url" [problem]="attempt.problem()">
      @if (view && view.sheet.caution) {
        <p pinned class="message" [class]="view.bill.reopened ? 'danger' : 'caution'">
          {{ view.sheet.caution }}
          @if (view.newer; as newer) {
            <ion-button fill="clear" [routerLink]="[routed.url, 'bill', newer.id]" [replaceUrl]="true">
              {{ words.t('orders.openRevision', { revision: newer.revision }) }}
            </ion-button>
          }
        </p>
      }
      @if (view) {
        <div class="column"><app-sheet-view [sheet]="view.sheet" /></div>
      } @else {
        <div class="empty">
          <p>{{ words.t('bill.page.missing') }}</p>
          <ion-button fill="outline" [routerLink]="routed.url" routerDirection="back">
            {{ words.t('orders.openEvent') }}
          </ion-button>
        </div>
      }
      @if (view) {
        <div footer class="cluster">
          @if (!view.bill.reopened && reopens()) {
            <ion-button fill="outline" (click)="reopen(view.bill)">{{ words.t('bill.reopen.action') }}</ion-button>
          }
          <ion-button class="grow" (click)="share(view.sheet)">{{ words.t('terms.button.sharePdf') }}</ion-button>
        </div>
      }
    </app-page>
  `,
})
export class BillPage {
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly papers = inject(ClientPapers);
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(NavController);
  private readonly billId = inject(ActivatedRoute).snapshot.paramMap.get('billId');
  protected readonly routed = routedEvent();
  protected readonly attempt = new Attempt();

  protected readonly reopens = computed(() => mayReopen(this.hotel.me().role));
  protected readonly shown = computed(() => {
    const file = this.routed.file();
    const bill = file?.bills.find(({ id }) => id === this.billId);
    if (!file || !bill) return undefined;
    const standing = { closed: bill, unsent: this.hotel.isPending(bill.id), payments: file.payments };
    const newer = bill.reopened ? currentBill(file) : undefined;
    return { bill, newer, sheet: billSheet(bill.snapshot, standing, this.words.speaker()) };
  });

  protected share(sheet: Sheet): Promise<void> {
    return this.attempt.run(() => this.papers.share(sheet), message('orders.shareFailed'));
  }

  protected reopen(bill: Row<'FinalBill'>): Promise<void> {
    return this.attempt.run(async () => {
      const { name } = bill.snapshot;
      const confirmed = await this.dialogs.confirm({
        header: message('bill.reopen.ask'),
        message: message('bill.reopen.consequence'),
        confirm: message('bill.reopen.action'),
        decline: message('bill.reopen.keep'),
      });
      if (!confirmed) return;
      await this.connection.save({
        eventId: bill.eventId,
        title: message('bill.reopen.title', { name }),
        changes: changeTo('FinalBill', bill, { reopened: true }),
      });
      await this.navigation.navigateBack(this.routed.url);
    });
  }
}
