import { ChangeDetectionStrategy, Component, computed } from '@angular/core';
import { INPUTS } from '../../rules/records/inputs';
import type { Row } from '../../rules/records/records';
import { AmountPipe } from '../ui/amount';
import { newTarget } from '../ui/new-target';
import { countField, fieldsToSend } from '../ui/field';
import { FieldInput } from '../ui/field-input';
import { FormPage } from '../ui/form-page';
import { aboutMenuItem } from '../ui/item-words';
import { CataloguePicker } from './catalogue-picker';
import { DraftList } from './draft-list';
import { type LineDraft, LinesScreen } from './lines-screen';

type MenuLine = Pick<Row<'EventMenuLine'>, 'id' | 'version' | 'menuItemId' | 'quantity' | 'unitPrice'>;

@Component({
  selector: 'app-menu-page',
  imports: [FormPage, FieldInput, CataloguePicker, AmountPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-form-page heading="Menu" [screen]="this">
      <div>
        <div class="heading"><h2>Selected</h2></div>
        @for (line of lines.drafts(); track line.id) {
          <div class="row" role="group" [attr.aria-label]="line.name">
            <span class="grow">
              <strong>{{ line.name }}</strong>
              <span class="muted">{{ line.unitPrice() }} each, {{ amountOf(line) | amount }} in all</span>
            </span>
            <app-field label="Quantity" kind="count" [field]="line.fields.quantity" />
            <button class="action at-foot" type="button" (click)="lines.remove(line)">Remove</button>
          </div>
        } @empty {
          <p class="row muted">Nothing yet. Add packages or items below.</p>
        }
      </div>
      <app-catalogue-picker [offers]="offers()" [chosen]="chosen()" (picked)="add($event)" />
      <p beside-save class="subtotal" role="status">
        <span class="muted">Food and beverage</span>
        <b class="amount">{{ subtotal() | amount }} {{ hotel.currency() }}</b>
      </p>
    </app-form-page>
  `,
  styles: `
    .row {
      flex-wrap: wrap;
    }
    .grow {
      min-width: 9rem;
    }
    app-field {
      width: 5.5rem;
    }
  `,
})
export class MenuPage extends LinesScreen<LineDraft> {
  protected readonly subject = 'menu';
  protected readonly lines = new DraftList(
    'EventMenuLine',
    this.event.file().menu.map((line) => this.draftOf(line)),
  );

  protected readonly offers = computed(() =>
    this.hotel
      .menuItems()
      .filter(({ active }) => active)
      .sort((a, b) => Number(b.kind === 'package') - Number(a.kind === 'package'))
      .map((item) => ({ id: item.id, name: item.name, about: aboutMenuItem(item) })),
  );

  protected add(menuItemId: string): void {
    const item = this.hotel.menuItems().find(({ id }) => id === menuItemId);
    const quantity = item?.perPerson ? (this.event.file().event?.pax ?? 1) : 1;
    if (item) this.lines.add(this.draftOf({ ...newTarget(), menuItemId, quantity, unitPrice: item.unitPrice }));
  }

  private draftOf({ id, version, menuItemId, quantity, unitPrice }: MenuLine): LineDraft {
    const fields = { quantity: countField(INPUTS.EventMenuLine.quantity, quantity) };
    const isNew = version === 0;
    return {
      id,
      version,
      fields,
      name: this.hotel.nameOf(menuItemId),
      itemId: menuItemId,
      unitPrice: () => unitPrice,
      toSend: () => ({ ...(isNew && { menuItemId, unitPrice }), ...fieldsToSend(fields, isNew) }),
    };
  }
}
