import { computed, type Signal } from '@angular/core';
import { blockOf, headCount } from '../../../rules/booking/functions';
import { MENU_CATEGORIES } from '../../../rules/money/categories';
import { lineAmount, toHundredths } from '../../../rules/money/money';
import { changeTo } from '../../../rules/records/changes';
import type { EventFile } from '../../../rules/records/event-file';
import { against, INPUTS } from '../../../rules/records/inputs';
import { findRow } from '../../../rules/records/record-source';
import { type Row, rowsOf, sameValue } from '../../../rules/records/records';
import { type Department, DEPARTMENTS } from '../../../rules/records/vocabulary';
import { message, type Words } from '../../../words/message';
import type { Hotel } from '../../data/hotel';
import {
  amountField,
  countField,
  Field,
  fieldsToSend,
  flagField,
  type Given,
  optionalField,
  textField,
} from '../../ui/field';
import { type Choice, choicesOf } from '../../ui/field-input';
import { newTarget } from '../../ui/new-target';
import type { Draft } from '../draft-list';
import { trialSave } from '../trial-save';
import { ComponentTimes } from './component-times';

/** What a line is of, and at what price. */
export type LineItem =
  | Pick<Row<'EventMenuLine'>, 'menuItemId' | 'customName' | 'unitPrice'>
  | (Pick<Row<'EventRequirement'>, 'requirementItemId' | 'customName' | 'unitPrice'> & { department: Department | '' });

type Line = LineItem & Pick<Row<'EventMenuLine'>, 'id' | 'version' | 'blockId' | 'time' | 'note'>;

const RULES = INPUTS.EventRequirement;

/** A custom item starts with none chosen, since work that is left to a default reaches nobody. */
const departmentField = (given: Given<string>) =>
  new Field<Department>(given, (typed) =>
    typed ? against(RULES.department, typed) : { problem: message('forms.line.needsDepartment') },
  );

export const MENU_CATEGORY_CHOICES = choicesOf(MENU_CATEGORIES, (category) => message(`terms.category.${category}`));

const UNCHOSEN: Choice = { value: '', label: message('forms.line.chooseDepartment') };
const DEPARTMENT_ANSWERS = choicesOf(DEPARTMENTS, (department) =>
  message(department === 'none' ? 'forms.line.chargeOnly' : `terms.department.${department}`),
);

/** A menu line or a requirement while it is being edited. What its user leaves alone follows a colleague's change. */
export class LineDraft implements Draft {
  readonly id: string;
  readonly version: number;
  /** Null for a custom item. */
  readonly itemId: string | null;
  readonly name: Words;
  readonly fields;

  /** The line as the device holds it now. Undefined for a new one. */
  private readonly stored = computed(
    () => {
      const entity = 'menuItemId' in this.line ? 'EventMenuLine' : 'EventRequirement';
      const row = this.version > 0 ? findRow(this.hotel.view().records, entity, this.id) : undefined;
      return row as Partial<Row<'EventMenuLine'> & Row<'EventRequirement'>> | undefined;
    },
    { equal: sameValue },
  );

  readonly block = computed((): Row<'VenueBlock'> | undefined =>
    blockOf({ blockId: this.fields.blockId.value() ?? null }, this.file().blocks),
  );
  readonly amount = computed((): bigint =>
    lineAmount({ quantity: this.fields.quantity.value() ?? 0, unitPrice: this.fields.unitPrice.value() ?? '0.00' }),
  );
  readonly departments = computed((): Choice[] =>
    this.fields.department?.value() ? DEPARTMENT_ANSWERS : [UNCHOSEN, ...DEPARTMENT_ANSWERS],
  );
  readonly removedMeanwhile = computed((): boolean => !!this.stored()?.deleted);
  readonly hasComponents = computed((): boolean => !!this.fields.components?.rows().length);
  /** Food and beverage are priced apart only by an event's rates, and a package's components have their own. */
  readonly categoryMatters = computed((): boolean => !!this.file().event?.rates && !this.hasComponents());
  /** The line's function, if both it and the package charge for the room. */
  readonly rentedTwice = computed((): Row<'VenueBlock'> | undefined => {
    const block = this.block();
    const hasRental = this.fields.components?.rows().some(({ component }) => component.category === 'rental');
    return hasRental && block && toHundredths(block.rentalPrice) > 0n ? block : undefined;
  });
  /** Not among `fields`, because it changes the function and not the line. */
  readonly clearsRental = flagField(false);

  constructor(
    private readonly line: Line,
    private readonly file: Signal<EventFile>,
    private readonly hotel: Hotel,
  ) {
    this.id = line.id;
    this.version = line.version;
    this.itemId = 'menuItemId' in line ? line.menuItemId : line.requirementItemId;
    this.name = hotel.nameOf(this.itemId) || message('forms.line.custom');
    const given = () => ({ ...line, ...this.stored() });
    const blockId = optionalField(RULES.blockId, () => given().blockId);
    const perPerson =
      'menuItemId' in line && this.itemId === null ? flagField(() => this.stored()?.perPerson ?? false) : undefined;
    const quantity = countField(RULES.quantity, () => this.quantityIn(blockId.value() ?? null, perPerson?.typed()));
    quantity.entryStands = true;
    const dish = () => this.stored() ?? menuItemOf(line, hotel);
    this.fields = {
      ...(line.customName !== null && { customName: textField(RULES.customName, () => given().customName ?? '') }),
      quantity,
      unitPrice: amountField(RULES.unitPrice, hotel.speaker(), () => given().unitPrice),
      ...('department' in line && { department: departmentField(() => this.stored()?.department ?? line.department) }),
      ...('menuItemId' in line && {
        category: textField(INPUTS.MenuItem.category, () => dish()?.category ?? 'food'),
        onConsumption: flagField(() => dish()?.onConsumption ?? false),
        components: new ComponentTimes(() => dish()?.components ?? []),
      }),
      ...(perPerson && { perPerson }),
      blockId,
      time: optionalField(RULES.time, () => given().time),
      note: textField(RULES.note, () => given().note),
    };
    blockId.alsoCheck = () =>
      (this.version === 0 || blockId.changed()) && blockId.value() && !this.block()
        ? message('rules.line.blockRemoved', { item: this.name })
        : undefined;
  }

  static adding(item: LineItem, blockId: string | null, file: Signal<EventFile>, hotel: Hotel): LineDraft {
    return new LineDraft({ ...item, ...newTarget(), blockId, time: null, note: '' }, file, hotel);
  }

  toSend() {
    const isNew = this.version === 0;
    const item = 'menuItemId' in this.line ? { menuItemId: this.line.menuItemId } : { requirementItemId: this.itemId };
    // The rules leave a quantity alone only if it is sent, so a typed one goes even if it is the stored one.
    const { quantity } = this.fields;
    return {
      ...(isNew && item),
      ...fieldsToSend(this.fields, isNew),
      ...(quantity.entered() && { quantity: quantity.value() }),
    };
  }

  /** Unless one is typed. A new line starts at its head count or at 1, and the rules decide for one that moves. */
  private quantityIn(blockId: string | null, perPerson = isPerPerson(this.line, this.hotel)): number | undefined {
    const stored = this.stored();
    if (!stored || (this.itemId === null && perPerson && !stored.perPerson)) {
      const { event, blocks } = this.file();
      return event && perPerson ? headCount(blockOf({ blockId }, blocks), event) : 1;
    }
    if (blockId === stored.blockId || !('menuItemId' in this.line)) return stored.quantity;
    const written = trialSave(this.hotel, changeTo('EventMenuLine', this, { blockId })) ?? [];
    return (rowsOf(written, 'EventMenuLine').find(({ id }) => id === this.id) ?? stored).quantity;
  }
}

const menuItemOf = (item: LineItem, hotel: Hotel): Row<'MenuItem'> | undefined =>
  'menuItemId' in item ? findRow(hotel.view().records, 'MenuItem', item.menuItemId) : undefined;

export const isPerPerson = (item: LineItem, hotel: Hotel): boolean =>
  'perPerson' in item ? !!item.perPerson : !!menuItemOf(item, hotel)?.perPerson;
