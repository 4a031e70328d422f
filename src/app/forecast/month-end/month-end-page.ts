import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  linkedSignal,
  signal,
  type WritableSignal,
} from '@angular/core';
import { Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { type Grouping, GROUPINGS, type Revenue } from '../../../rules/overview/month-end';
import { Months } from '../../../rules/overview/months';
import { monthAfter, periodAround } from '../../../rules/overview/period';
import { sameValue } from '../../../rules/records/records';
import { Refusal } from '../../../rules/records/refusal';
import { message } from '../../../words/message';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { ExportButton } from '../../export/export-button';
import { atDesk } from '../../ui/at-desk';
import { Attempt } from '../../ui/attempt';
import { Page } from '../../ui/page';
import { Segments } from '../../ui/segments';
import { type Behind, BEHIND_URL } from './behind';
import { hotelBooks } from './books';
import { FigureList } from './figure-list';
import { Headlines } from './headlines';
import { MonthColumns } from './month-columns';
import { periodName } from './period-name';
import { PeriodPicker } from './period-picker';
import { halved, Report } from './report';

const FIRST_GROUPS = 12;
const FIRST_ROOMS = 24;
const FURTHER_LINES = 50;

@Component({
  selector: 'app-month-end-page',
  imports: [ExportButton, FigureList, Headlines, IonButton, MonthColumns, Page, PeriodPicker, Segments],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './month-end-page.html',
  styleUrl: './month-end-page.css',
})
export class MonthEndPage {
  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  private readonly router = inject(Router);
  private readonly atDesk = atDesk();
  private readonly books = hotelBooks();
  private readonly months = computed(() => new Months(this.hotel.events() ?? []));
  private readonly thisMonth = this.hotel.today().date.slice(0, 7);

  protected readonly attempt = new Attempt();
  protected readonly groupings = GROUPINGS.map((value) => ({ value, label: message(`monthEnd.group.${value}`) }));
  protected readonly period = signal(periodAround(monthAfter(this.thisMonth, -1), 1), { equal: sameValue });
  protected readonly grouping = signal<Grouping>('owner');
  protected readonly chosenMeasure = signal('');
  protected readonly mostGroups = linkedSignal({ source: this.grouping, computation: () => FIRST_GROUPS });
  protected readonly mostRooms = signal(FIRST_ROOMS);

  /** From the hotel's first event to its last. */
  protected readonly offered = computed(
    () => {
      const months = [this.thisMonth, ...this.months().names()].sort();
      return { first: months[0] ?? this.thisMonth, last: months.at(-1) ?? this.thisMonth };
    },
    { equal: sameValue },
  );

  private readonly report = computed(() => {
    const books = this.books();
    return books && new Report(books, this.months(), this.period(), this.words.speaker());
  });
  protected readonly view = computed(() => {
    const report = this.report();
    return (
      report && {
        names: report.names,
        isEmpty: report.now.events.length + report.before.events.length === 0,
        headlines: report.headlines(),
        chart: report.chart(),
        revenues: report.revenues(),
        revenue: report.revenueLines(),
        lost: report.groupLines('reason', 'lost'),
        won: report.wonLines(),
      }
    );
  });
  protected readonly measure = computed(
    (): Revenue => this.view()?.revenues.find((measure) => measure === this.chosenMeasure()) ?? 'definite',
  );
  protected readonly categories = computed(() => this.report()?.categoryLines(this.measure()));
  protected readonly groups = computed(() =>
    this.report()?.groupLines(this.grouping(), this.measure(), this.mostGroups()),
  );
  /** In two lists at a desk. */
  protected readonly rooms = computed(() => {
    const rooms = this.report()?.roomLines(this.mostRooms());
    if (!rooms?.lines.length) return [];
    return this.atDesk() ? halved(rooms) : [rooms];
  });
  protected readonly title = computed(
    () => `${this.words.t('monthEnd.title')} ${periodName(this.period(), this.words.speaker())}`,
  );

  protected readonly sheets = async () => {
    const report = this.wholeReport();
    return (await import('./month-end-sheets')).monthEndSheets(report);
  };

  protected showMore(most: WritableSignal<number>): void {
    most.update((lines) => lines + FURTHER_LINES);
  }

  protected open(behind: Behind): void {
    void this.router.navigate([BEHIND_URL], { queryParams: behind });
  }

  protected sharePdf(): Promise<void> {
    return this.attempt.run(async () => {
      const report = this.wholeReport();
      const paper = { hotel: this.hotel.property()?.name ?? '', today: this.hotel.today().date, title: this.title() };
      const [{ monthEndPdf }, { shareFile }] = await Promise.all([
        import('./month-end-pdf'),
        import('../../device/share'),
      ]);
      await shareFile(await monthEndPdf(report, this.measure(), paper));
    }, message('orders.shareFailed'));
  }

  /** A new download may have begun since the buttons were drawn. */
  private wholeReport(): Report {
    const report = this.report();
    if (!report) throw new Refusal('missing', message('shell.loading'));
    return report;
  }
}
