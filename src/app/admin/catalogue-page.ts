import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { entryName, Hotel } from '../data/hotel';
import { PiecesPipe } from '../ui/direction-pipes';
import { Page } from '../ui/page';
import { PagedList } from '../ui/paged-list';
import { routedCatalogue } from './routed-catalogue';

@Component({
  selector: 'app-catalogue-page',
  imports: [Page, PagedList, RouterLink, PiecesPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="catalogue.title" back="/more">
      <div class="column">
        <app-paged-list [items]="entries()">
          <ng-template let-entry>
            <a class="row" [routerLink]="[catalogue.url, entry.id]">
              <span class="grow">
                <strong>{{ entry.name }}</strong>
                <span class="muted">{{ entry.about | pieces }}</span>
              </span>
              @if (!entry.active) {
                <span class="stamp">Inactive</span>
              }
              @if (hotel.isPending(entry.id)) {
                <span class="stamp caution">Pending sync</span>
              }
            </a>
          </ng-template>
        </app-paged-list>
        @if (entries().length === 0) {
          <p class="empty">No {{ catalogue.noun }}s yet. Add the first one below.</p>
        }
      </div>
      <a class="button wide" footer [routerLink]="[catalogue.url, 'new']">Add {{ catalogue.noun }}</a>
    </app-page>
  `,
})
export class CataloguePage {
  protected readonly hotel = inject(Hotel);
  protected readonly catalogue = routedCatalogue();
  protected readonly entries = computed(() =>
    this.catalogue
      .rows(this.hotel)
      .map((row) => ({ id: row.id, active: row.active, name: entryName(row), about: this.catalogue.about(row) }))
      .sort((a, b) => Number(b.active) - Number(a.active)),
  );
}
