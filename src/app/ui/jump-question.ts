import { inject, Injectable } from '@angular/core';
import type { Proposal } from '../../rules/booking/conflicts';
import { jumpedInWords, optionsJumped } from '../../rules/booking/jumping';
import { message } from '../../words/message';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Dialogs } from './dialogs';

/** Asked wherever an event can be made definite. */
@Injectable({ providedIn: 'root' })
export class JumpQuestion {
  private readonly connection = inject(Connection);
  private readonly hotel = inject(Hotel);
  private readonly dialogs = inject(Dialogs);

  /** True without asking, unless saving would make the event definite over an option that is ahead of it. */
  async allows(proposal: Proposal): Promise<boolean> {
    if (proposal.status !== 'definite') return true;
    // Just after launch, only this week's events are in memory. If they cannot be read, the save fails and says so.
    await this.connection.store.loadAll().catch(() => undefined);
    const { records } = this.hotel.view();
    const jumped = optionsJumped(records, proposal);
    if (jumped.length === 0) return true;
    return this.dialogs.confirm({
      header: message('ranks.jump.header', { count: jumped.length }),
      message: message('ranks.jump.message', { options: jumpedInWords(records, jumped, this.hotel.zone()) }),
      confirm: message('ranks.jump.confirm'),
      decline: message('ranks.jump.decline'),
    });
  }
}
