import { ChangeDetectionStrategy, Component, computed } from '@angular/core';
import { INPUTS } from '../../rules/records/inputs';
import type { Row } from '../../rules/records/records';
import { DEPARTMENTS } from '../../rules/words/vocabulary';
import type { Hotel } from '../data/hotel';
import { AmountPipe } from '../ui/amount';
import { newTarget } from '../ui/new-target';
import { amountField, countField, fieldsToSend, textField } from '../ui/field';
import { FieldInput } from '../ui/field-input';
import { FormPage } from '../ui/form-page';
import { aboutRequirementItem } from '../ui/item-words';
import { CataloguePicker } from './catalogue-picker';
import { DraftList } from './draft-list';
import { LinesScreen } from './lines-screen';

type Requirement = Omit<Row<'EventRequirement'>, 'eventId' | 'position' | 'blockId' | 'time'>;

function draftOf(line: Requirement, hotel: Hotel) {
  const { id, version, requirementItemId } = line;
  const rules = INPUTS.EventRequirement;
  const customName = line.customName === null ? undefined : textField(rules.customName, line.customName);
  const fields = {
    ...(customName && { customName }),
    quantity: countField(rules.quantity, line.quantity),
    unitPrice: amountField(rules.unitPrice, hotel.speaker(), line.unitPrice),
    department: textField(rules.department, line.department),
    note: textField(rules.note, line.note),
  };
  const isNew = version === 0;
  return {
    id,
    version,
    fields,
    name: hotel.nameOf(requirementItemId) || 'Custom item',
    itemId: requirementItemId,
    unitPrice: fields.unitPrice.value,
    toSend: () => ({ ...(isNew && { requirementItemId }), ...fieldsToSend(fields, isNew) }),
  };
}

@Component({
  selector: 'app-requirements-page',
  imports: [FormPage, FieldInput, CataloguePicker, AmountPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-form-page heading="Requirements" [screen]="this">
      @for (line of lines.drafts(); track line.id) {
        <div class="stack" role="group" [id]="line.id" [attr.aria-label]="line.name">
          <div class="heading">
            <h2>{{ line.name }}</h2>
            <button class="action" type="button" (click)="lines.remove(line)">Remove</button>
          </div>
          @if (line.fields.customName; as customName) {
            <app-field label="Item name" [field]="customName" />
          }
          <div class="pair">
            <app-field label="Quantity" kind="count" [field]="line.fields.quantity" />
            <app-field label="Unit price" kind="amount" [field]="line.fields.unitPrice" />
            <app-field label="Department" kind="select" [field]="line.fields.department" [choices]="departments" />
            <app-field label="Note" kind="note" [field]="line.fields.note" />
          </div>
        </div>
      } @empty {
        <p class="muted">Nothing yet. Add equipment, staging, flowers or anything else that the event needs.</p>
      }
      <button class="button outline" type="button" (click)="addCustom()">Add a custom item</button>
      <app-catalogue-picker [offers]="offers()" [chosen]="chosen()" (picked)="add($event)" />
      <p beside-save class="subtotal" role="status">
        <span class="muted">Requirements</span>
        <b class="amount">{{ subtotal() | amount }} {{ hotel.currency() }}</b>
      </p>
    </app-form-page>
  `,
  styles: `
    .pair {
      display: flex;
      flex-wrap: wrap;
    }
    app-field {
      flex: 1 1 5rem;
    }
    [kind='select'] {
      flex-basis: 9rem;
    }
    [kind='note'] {
      flex-basis: 100%;
    }
  `,
})
export class RequirementsPage extends LinesScreen<ReturnType<typeof draftOf>> {
  protected readonly subject = 'requirements';
  protected readonly departments = Object.entries(DEPARTMENTS).map(([value, label]) => ({ value, label }));
  protected readonly lines = new DraftList(
    'EventRequirement',
    this.event.file().requirements.map((line) => draftOf(line, this.hotel)),
  );

  protected readonly offers = computed(() =>
    this.hotel
      .requirementItems()
      .filter(({ active }) => active)
      .map((item) => ({ id: item.id, name: item.name, about: aboutRequirementItem(item) })),
  );

  protected add(requirementItemId: string): void {
    const item = this.hotel.requirementItems().find(({ id }) => id === requirementItemId);
    if (item)
      this.addLine({ requirementItemId, customName: null, unitPrice: item.unitPrice, department: item.department });
  }

  protected addCustom(): void {
    const id = this.addLine({ requirementItemId: null, customName: '', unitPrice: '0.00', department: 'none' });
    this.focus(`[id="${id}"] input`);
  }

  private addLine(line: Omit<Requirement, 'id' | 'version' | 'quantity' | 'note'>): string {
    const target = newTarget();
    this.lines.add(draftOf({ ...line, ...target, quantity: 1, note: '' }, this.hotel));
    return target.id;
  }
}
