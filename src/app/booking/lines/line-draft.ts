import { computed, type Signal } from '@angular/core';
import { blockOf, headCount } from '../../../rules/booking/functions';
import { lineAmount } from '../../../rules/money/money';
import type { EventFile } from '../../../rules/records/event-file';
import { against, INPUTS } from '../../../rules/records/inputs';
import { findRow } from '../../../rules/records/record-source';
import type { Row } from '../../../rules/records/records';
import { message, type Words } from '../../../rules/words/message';
import { type Department, DEPARTMENTS } from '../../../rules/words/vocabulary';
import type { Hotel } from '../../data/hotel';
import { amountField, countField, Field, fieldsToSend, optionalField, textField } from '../../ui/field';
import { type Choice, choicesOf } from '../../ui/field-input';
import { newTarget } from '../../ui/new-target';
import type { Draft } from '../draft-list';

/** What a line is of, and at what price. */
export type LineItem =
  | Pick<Row<'EventMenuLine'>, 'menuItemId' | 'unitPrice'>
  | (Pick<Row<'EventRequirement'>, 'requirementItemId' | 'customName' | 'unitPrice'> & { department: Department | '' });

type Line = LineItem & Pick<Row<'EventMenuLine'>, 'id' | 'version' | 'blockId' | 'quantity' | 'time' | 'note'>;

const RULES = INPUTS.EventRequirement;

/** A custom item starts with none chosen, since work that is left to a default reaches nobody. */
const departmentField = (initial: Department | '') =>
  new Field<Department>(initial, (typed) =>
    typed ? against(RULES.department, typed) : { problem: message('forms.line.needsDepartment') },
  );

const UNCHOSEN: Choice = { value: '', label: message('forms.line.chooseDepartment') };
const DEPARTMENT_ANSWERS = choicesOf(DEPARTMENTS, (department) =>
  message(department === 'none' ? 'forms.line.chargeOnly' : `terms.department.${department}`),
);

/** A menu line or a requirement while it is being edited. */
export class LineDraft implements Draft {
  readonly id: string;
  readonly version: number;
  /** Null for a custom item. */
  readonly itemId: string | null;
  readonly name: Words;
  readonly fields;

  readonly block = computed((): Row<'VenueBlock'> | undefined =>
    blockOf({ blockId: this.fields.blockId.value() ?? null }, this.file().blocks),
  );
  readonly amount = computed((): bigint =>
    lineAmount({ quantity: this.fields.quantity.value() ?? 0, unitPrice: this.fields.unitPrice.value() ?? '0.00' }),
  );
  readonly departments = computed((): Choice[] =>
    this.fields.department?.value() ? DEPARTMENT_ANSWERS : [UNCHOSEN, ...DEPARTMENT_ANSWERS],
  );
  readonly removedMeanwhile = computed((): boolean => {
    const { menu, requirements } = this.file();
    return this.version > 0 && ![menu, requirements].some((lines) => lines.some(({ id }) => id === this.id));
  });

  constructor(
    private readonly line: Line,
    private readonly file: Signal<EventFile>,
    hotel: Hotel,
  ) {
    this.id = line.id;
    this.version = line.version;
    this.itemId = 'menuItemId' in line ? line.menuItemId : line.requirementItemId;
    this.name = hotel.nameOf(this.itemId) || message('forms.line.custom');
    this.fields = {
      ...('customName' in line &&
        line.customName !== null && { customName: textField(RULES.customName, line.customName) }),
      quantity: countField(RULES.quantity, line.quantity),
      unitPrice: amountField(RULES.unitPrice, hotel.speaker(), line.unitPrice),
      ...('department' in line && { department: departmentField(line.department) }),
      blockId: optionalField(RULES.blockId, line.blockId),
      time: optionalField(RULES.time, line.time),
      note: textField(RULES.note, line.note),
    };
    const { blockId } = this.fields;
    blockId.alsoCheck = () =>
      (this.version === 0 || blockId.changed()) && blockId.value() && !this.block()
        ? message('rules.line.blockRemoved', { item: this.name })
        : undefined;
    if (isPerPerson(line, hotel)) this.followFunction();
  }

  /** A per-person item starts at its function's head count, and any other at 1. */
  static adding(item: LineItem, blockId: string | null, file: Signal<EventFile>, hotel: Hotel): LineDraft {
    const quantity = isPerPerson(item, hotel) ? headCountAt(blockId, file()) : 1;
    return new LineDraft({ ...item, ...newTarget(), blockId, quantity, time: null, note: '' }, file, hotel);
  }

  toSend() {
    const isNew = this.version === 0;
    const item = 'menuItemId' in this.line ? { menuItemId: this.line.menuItemId } : { requirementItemId: this.itemId };
    return { ...(isNew && item), ...fieldsToSend(this.fields, isNew) };
  }

  /** A quantity that stood at one function's head count takes that of the function which the line moves to. */
  private followFunction(): void {
    const { blockId, quantity } = this.fields;
    let from = this.line.blockId;
    blockId.control.valueChanges.subscribe((chosen) => {
      const to = chosen || null;
      if (quantity.value() === headCountAt(from, this.file()))
        quantity.control.setValue(String(headCountAt(to, this.file())));
      from = to;
    });
  }
}

export const isPerPerson = (item: LineItem, hotel: Hotel): boolean =>
  'menuItemId' in item && !!findRow(hotel.view().records, 'MenuItem', item.menuItemId)?.perPerson;

const headCountAt = (blockId: string | null, { event, blocks }: EventFile): number =>
  headCount(blockOf({ blockId }, blocks), event ?? { pax: 1 });
