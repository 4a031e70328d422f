import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, inject, input, model } from '@angular/core';
import { type Column, fieldsOf, setupStyleOf, titleOf } from '../../../sheets/columns';
import { assignColumn } from '../../../sheets/read/assign-column';
import type { Heading, Table } from '../../../sheets/read/table';
import { Disclosure } from '../../booking/disclosure';
import { Language } from '../../data/language';

/** Asks what each header that was not recognised stands for. The others can be changed too. */
@Component({
  selector: 'app-column-picker',
  imports: [NgTemplateOutlet, Disclosure],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (groups().unknown.length > 0) {
      <div class="heading">
        <h2>{{ words.t('admin.import.unknownColumns') }}</h2>
      </div>
      <ng-container *ngTemplateOutlet="pickers; context: { $implicit: groups().unknown }" />
    }
    @if (groups().known.length > 0) {
      <app-disclosure
        #known
        [label]="words.t('admin.import.knownColumns', { columns: groups().known.length })"
        [fields]="[]"
      />
      @if (known.open()) {
        <ng-container *ngTemplateOutlet="pickers; context: { $implicit: groups().known }" />
      }
    }
    <ng-template #pickers let-headings>
      <div class="pair">
        @for (heading of headings; track heading.index) {
          <label class="muted" [for]="'column-' + heading.index">{{ heading.header }}</label>
          <select #select class="input" [id]="'column-' + heading.index" (change)="assign(heading, select.value)">
            <option value="" [selected]="!heading.column">{{ words.t('admin.import.ignore') }}</option>
            @for (column of choicesFor(heading); track column) {
              <option [value]="column" [selected]="column === heading.column">{{ words.say(titleOf(column)) }}</option>
            }
          </select>
        }
      </div>
    </ng-template>
  `,
  styles: `
    .pair {
      grid-template-columns: repeat(auto-fit, minmax(min(max(8.5rem, 40%), 100%), 1fr));
      align-items: center;
      row-gap: 0.5rem;
      padding-top: 0.5rem;
    }
  `,
})
export class ColumnPicker {
  protected readonly words = inject(Language);
  readonly table = model.required<Table>();
  /** The headings as the file was read, so that one stays in its place once it has been picked. */
  readonly recognised = input.required<Heading[]>();

  protected readonly titleOf = titleOf;
  protected readonly groups = computed(() => {
    const where = (known: boolean) =>
      this.table().headings.filter((_, at) => !!this.recognised()[at]?.column === known);
    return { known: where(true), unknown: where(false) };
  });

  /** A capacity chart heads its columns with bare setup styles. */
  protected choicesFor({ index, header }: Heading): Column[] {
    const { kind } = this.table();
    const asRead = this.recognised().find((heading) => heading.index === index)?.column;
    const style = (asRead && setupStyleOf(asRead)) ?? header;
    return [...fieldsOf(kind), ...(kind === 'venues' ? [`setup:${style}` as const] : [])];
  }

  protected assign({ index }: Heading, column: string): void {
    this.table.update((table) => assignColumn(table, index, (column as Column) || undefined));
  }
}
