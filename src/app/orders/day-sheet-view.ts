import { ChangeDetectionStrategy, Component, input, model } from '@angular/core';
import { message } from '../../rules/words/message';
import { Segments } from '../ui/segments';

@Component({
  selector: 'app-day-sheet',
  imports: [Segments],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `<app-segments [choices]="spans" [(value)]="span" />`,
})
export class DaySheetView {
  readonly date = input.required<string>();
  readonly span = model<'day' | 'week'>('day');

  protected readonly spans = (['day', 'week'] as const).map((value) => ({
    value,
    label: message(`orders.daySheet.${value}`),
  }));
}
