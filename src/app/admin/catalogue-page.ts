import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import type { Sheet } from '../../sheets/export/sheet';
import { message } from '../../words/message';
import { entryName, Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { ExportButton } from '../export/export-button';
import { Page } from '../ui/page';
import { PagedList } from '../ui/paged-list';
import type { Catalogue } from './catalogues';
import { routedCatalogue } from './routed-catalogue';

@Component({
  selector: 'app-catalogue-page',
  imports: [IonButton, Page, PagedList, RouterLink, ExportButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="heading" back="/more">
      <div class="column">
        @if (sheets && entries().length > 0) {
          <div class="heading">
            <span class="muted">{{ words.t('admin.list.count', { count: entries().length }) }}</span>
            <app-export-button [sheets]="sheets" />
          </div>
        }
        <app-paged-list [items]="entries()">
          <ng-template let-entry>
            <a class="row" [routerLink]="[catalogue.url, entry.id]">
              <span class="grow">
                <strong>{{ entry.name }}</strong>
                <span class="muted">{{ words.say(entry.about) }}</span>
                @if (!entry.active || hotel.isPending(entry.id)) {
                  <span class="marks">
                    @if (!entry.active) {
                      <span class="stamp">{{ words.t('admin.list.inactive') }}</span>
                    }
                    @if (hotel.isPending(entry.id)) {
                      <span class="stamp caution">{{ words.t('terms.pendingSync') }}</span>
                    }
                  </span>
                }
              </span>
            </a>
          </ng-template>
        </app-paged-list>
        @if (entries().length === 0) {
          <p class="empty">{{ words.t('admin.list.empty') }}</p>
        }
      </div>
      <ion-button expand="block" footer [routerLink]="[catalogue.url, 'new']">{{ words.say(add) }}</ion-button>
    </app-page>
  `,
})
export class CataloguePage {
  protected readonly hotel = inject(Hotel);
  protected readonly words = inject(Language);
  protected readonly catalogue = routedCatalogue();
  protected readonly heading = message(`terms.entities.${this.catalogue.entity}`);
  protected readonly add = message(`admin.add.${this.catalogue.entity}`);
  protected readonly sheets = this.sheetsFrom(this.catalogue.sheet);
  protected readonly entries = computed(() =>
    this.catalogue
      .rows(this.hotel)
      .map((row) => ({
        id: row.id,
        active: row.active,
        name: entryName(row),
        about: this.catalogue.about(row, this.hotel),
      }))
      .sort((a, b) => Number(b.active) - Number(a.active)),
  );

  private sheetsFrom(sheet: Catalogue['sheet']) {
    return sheet && (() => Promise.resolve<[Sheet]>([sheet(this.hotel)]));
  }
}
