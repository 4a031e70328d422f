import { computed, Directive, inject } from '@angular/core';
import { lineAmount, sum } from '../../rules/money/money';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import type { AnyField, Field } from '../ui/field';
import { FormScreen } from '../ui/form-screen';
import type { Draft, DraftList } from './draft-list';
import { routedEvent } from '../events/routed-event';

export interface LineDraft extends Draft {
  name: string;
  /** Null for a custom item. */
  itemId: string | null;
  fields: Record<string, AnyField> & { quantity: Field<number> };
  unitPrice(): string | undefined;
}

/** What the menu and requirements screens share: priced lines, a running subtotal and one save. */
@Directive()
export abstract class LinesScreen<Line extends LineDraft> extends FormScreen {
  protected readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  protected readonly event = routedEvent();
  readonly back = this.event.url;

  protected abstract readonly subject: string;
  protected abstract readonly lines: DraftList<Line>;
  protected readonly chosen = computed(() => this.lines.drafts().map(({ itemId }) => itemId));
  protected readonly subtotal = computed(() => sum(this.lines.drafts().map((line) => this.amountOf(line))));

  protected amountOf(line: Line): bigint {
    return lineAmount({ quantity: line.fields.quantity.value() ?? 0, unitPrice: line.unitPrice() ?? '0.00' });
  }

  protected fields(): AnyField[] {
    return this.lines.fields();
  }

  protected override changed(): boolean {
    return super.changed() || this.lines.addedOrRemoved();
  }

  protected save(): Promise<unknown> {
    const eventId = this.event.id;
    return this.connection.save({
      eventId,
      title: `Edit the ${this.subject} of “${this.hotel.nameOf(eventId)}”`,
      changes: this.lines.changes(eventId),
    });
  }
}
