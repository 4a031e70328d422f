import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { bookingWarnings } from '../../../rules/booking/booking-warnings';
import { clashesOf, clashMessage } from '../../../rules/booking/conflicts';
import { timedOutside } from '../../../rules/booking/slips';
import { type Message, message } from '../../../words/message';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import type { BlockDraft } from './block-draft';
import type { ScheduleDraft } from './schedule-draft';

/** What stands in one function's way, and what to know about it before saving. */
@Component({
  selector: 'app-block-warnings',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (clash(); as clash) {
      <p class="message danger" role="status">{{ words.say(clash) }}</p>
    }
    @for (warning of warnings(); track $index) {
      <p class="message caution" role="status">{{ words.say(warning) }}</p>
    }
  `,
  styles: `
    :host {
      display: grid;
      gap: 0.5rem;
    }
    :host(:not(:has(p))) {
      display: none;
    }
  `,
})
export class BlockWarnings {
  readonly block = input.required<BlockDraft>();
  readonly schedule = input.required<ScheduleDraft>();
  /** While the form's own save lands, a move is not a colleague's. */
  readonly saving = input.required<boolean>();

  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);

  private readonly booking = computed(() => {
    const placement = this.block().placement();
    return { ...this.schedule().event(), blocks: placement ? [placement] : [] };
  });
  protected readonly clash = computed(() => {
    const { records } = this.hotel.view();
    const clashes = clashesOf(records, this.booking());
    return clashes.length > 0 ? clashMessage(records, clashes, this.hotel.zone()) : undefined;
  });
  private readonly ofBooking = computed(() =>
    bookingWarnings(this.hotel.view().records, this.booking(), this.hotel.zone()),
  );
  protected readonly warnings = computed(() => [
    ...this.colleaguesMove(),
    ...this.schedule().timesToCheck(this.block()),
    ...this.schedule()
      .lines.of(this.block().id)
      .flatMap(({ name, time }) => timedOutside(name, time?.value(), this.block().placement())),
    ...this.ofBooking(),
  ]);

  /** Inputs that change by themselves are easily missed. */
  private colleaguesMove(): Message[] {
    const block = this.block();
    if (this.saving()) return [];
    if (block.removedMeanwhile()) return [message('forms.line.removedMeanwhile')];
    if (!block.movedElsewhere()) return [];
    const when = block.placement();
    return [when ? message('forms.block.movedTo', { venue: block.venueName(), when }) : message('forms.block.moved')];
  }
}
