@let shown = view();
<app-page
  back="/forecast"
  [heading]="words.t('monthEnd.title')"
  [wide]="true"
  [loading]="!shown"
  [problem]="attempt.problem()"
>
  @if (shown) {
    <div class="column report">
      <app-period-picker class="across" [offered]="offered()" [(period)]="period" />
      @if (shown.isEmpty) {
        <p class="message across">{{ words.t('monthEnd.empty') }}</p>
      }
      <app-headlines
        class="across"
        [headlines]="shown.headlines"
        [yearBefore]="shown.names.before"
        (opened)="open($event)"
      />
      <app-month-columns [chart]="shown.chart" (opened)="open($event)" />
      <app-figure-list
        [heading]="words.t('monthEnd.revenue')"
        [lines]="shown.revenue"
        [names]="shown.names"
        (opened)="open($event)"
      />

      <section>
        <div class="breakdown">
          <label for="month-end-measure">{{ words.t('monthEnd.breakdown') }}</label>
          <select #list id="month-end-measure" class="input" (change)="chosenMeasure.set(list.value)">
            @for (revenue of shown.revenues; track revenue) {
              <option [value]="revenue" [selected]="revenue === measure()">
                {{ words.t(`monthEnd.measure.${revenue}`) }}
              </option>
            }
          </select>
        </div>
        <app-figure-list
          [heading]="words.t('monthEnd.by.category')"
          [lines]="categories()!"
          [names]="shown.names"
          (opened)="open($event)"
        />
      </section>
      <section>
        <app-segments [attr.aria-label]="words.t('monthEnd.groupBy')" [choices]="groupings" [(value)]="grouping" />
        <app-figure-list
          [heading]="words.t(`monthEnd.by.${grouping()}`)"
          [lines]="groups()!"
          [names]="shown.names"
          (opened)="open($event)"
          (more)="showMore(mostGroups)"
        />
      </section>

      <app-figure-list
        [heading]="words.t('monthEnd.lostBusiness')"
        [lines]="shown.lost"
        [names]="shown.names"
        (opened)="open($event)"
      />
      <app-figure-list
        [heading]="words.t('monthEnd.measure.decided')"
        [lines]="shown.won"
        [names]="shown.names"
        (opened)="open($event)"
      />
      @for (lines of rooms(); track $index) {
        <app-figure-list
          [heading]="$first ? words.t('monthEnd.rooms.heading') : ''"
          [lines]="lines"
          [names]="shown.names"
          (opened)="open($event)"
          (more)="showMore(mostRooms)"
        />
      }
      <p class="muted across">{{ words.t('monthEnd.basis', { currency: hotel.currency() }) }}</p>
    </div>
  }
  <div footer class="cluster">
    <app-export-button [sheets]="sheets" [fileName]="title()" [label]="words.t('monthEnd.workbook')" />
    <ion-button class="grow" [attr.aria-busy]="attempt.busy()" (click)="sharePdf()">
      {{ words.t('terms.button.sharePdf') }}
    </ion-button>
  </div>
</app-page>
