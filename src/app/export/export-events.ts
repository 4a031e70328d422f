import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import type { EventFile } from '../../rules/records/event-file';
import type { Sheet } from '../../sheets/export/sheet';
import { Hotel } from '../data/hotel';
import type { Rows } from '../ui/rows';
import { ExportButton } from './export-button';

const FILES_PER_READ = 200;

/** Exports these events with their functions and lines, and any bills and payments. */
@Component({
  selector: 'app-export-events',
  imports: [ExportButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-export-button [sheets]="sheets" [disabled]="rows().length === 0" />
  `,
})
export class ExportEvents {
  private readonly hotel = inject(Hotel);
  readonly rows = input.required<Rows<{ event: { id: string } }>>();

  protected readonly sheets = async (): Promise<[Sheet, ...Sheet[]]> => {
    const ids = this.rows()
      .slice(0, Infinity)
      .map(({ event }) => event.id);
    const { eventSheets } = await import('../../sheets/export/event-sheets');
    const { events, bookings, lines, bills, payments } = await eventSheets(this.filesOf(ids), {
      source: this.hotel.view().records,
      currency: this.hotel.currency(),
      zone: this.hotel.zone(),
      today: this.hotel.today(),
    });
    return [events, bookings, lines, ...[bills, payments].filter(({ rows }) => rows.length > 0)];
  };

  private async *filesOf(ids: string[]): AsyncIterable<EventFile> {
    for (let first = 0; first < ids.length; first += FILES_PER_READ)
      yield* await this.hotel.readFiles(ids.slice(first, first + FILES_PER_READ));
  }
}
