import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import type { Fate } from '../../rules/recovery/findings';
import type { Difference } from '../../rules/recovery/in-words';
import { message, type Words } from '../../words/message';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import type { Recoverable, Recovery } from '../data/recovery';
import { changedParts } from '../events/history/changed-parts';
import { Attempt } from '../ui/attempt';
import { Dialogs } from '../ui/dialogs';
import { Language } from '../data/language';
import { Page } from '../ui/page';
import { PagedList } from '../ui/paged-list';

const FATES: Fate[] = ['send', 'retyped', 'changed', 'awaitsUser', 'afresh'];

function remarkOn({ entity, maySend }: Recoverable, fate: Fate): Words {
  if (fate === 'send') return maySend ? '' : message('recovery.needsAdmin');
  return message(fate === 'afresh' && entity === 'User' ? 'recovery.addUser' : `recovery.fate.${fate}`);
}

function actionOn({ maySend, fates }: Recoverable) {
  if (maySend && fates.includes('send')) return 'recovery.send';
  return maySend && fates.includes('retyped') ? 'recovery.sendAnyway' : undefined;
}

function linesOf({ onServer, onDevice }: Difference): Words[] {
  if (!onServer || !onDevice) return [onServer || onDevice];
  const { kept, was, is } = changedParts(onServer, onDevice);
  const sides = [
    was && message('recovery.onServer', { value: was }),
    is && message('recovery.onDevice', { value: is }),
  ];
  return [kept, ...sides].filter((line) => line !== '');
}

const shown = (item: Recoverable) => ({
  ...item,
  kind: { key: `terms.entity.${item.entity}` },
  action: actionOn(item),
  groups: FATES.filter((fate) => item.fates.includes(fate)).map((fate) => ({
    fate,
    remark: remarkOn(item, fate),
    differences: item.differences
      .filter((difference) => difference.fate === fate)
      .map((difference) => ({ label: difference.label, lines: linesOf(difference) })),
  })),
});

@Component({
  selector: 'app-recovery-page',
  imports: [IonButton, Page, PagedList, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './recovery-page.html',
  styles: `
    .lead {
      padding-block: 1rem;
    }
    .item {
      display: grid;
      gap: 0.5rem;
      padding-block: 1rem;
      border-top: 1px solid var(--hairline);
    }
    .difference {
      display: grid;
      white-space: pre-line;
      user-select: text;
    }
    .rest {
      margin-top: 1rem;
    }
  `,
})
export class RecoveryPage {
  protected readonly words = inject(Language);
  protected readonly connection = inject(Connection);
  private readonly hotel = inject(Hotel);
  private readonly dialogs = inject(Dialogs);
  protected readonly attempt = new Attempt();
  private readonly hasEnded = signal(false);
  protected readonly list = computed(() => this.connection.recoverable()?.map(shown));
  protected readonly hasAnyToSend = computed(() => this.list()?.some(({ action }) => action === 'recovery.send'));
  protected readonly mayEnd = computed(() => this.hotel.isAdmin() && !this.hasEnded());

  constructor() {
    void this.connection.recovery().then(() => this.connection.syncNow());
  }

  protected sendAll(): Promise<void> {
    return this.act((recovery) => recovery.sendAll());
  }

  protected send({ key }: Recoverable): Promise<void> {
    return this.act((recovery) => recovery.send(key));
  }

  protected async discard(items: Recoverable[]): Promise<void> {
    const question = {
      header: message('recovery.discard', { count: items.length }),
      message: message('recovery.onlyCopy'),
      confirm: message('terms.button.discard'),
      decline: message('shell.unsent.keep'),
    };
    if (await this.dialogs.confirm(question))
      await this.act((recovery) => recovery.discard(items.map(({ key }) => key)));
  }

  protected async end(): Promise<void> {
    const question = {
      header: message('recovery.endQuestion'),
      message: message('recovery.endWarning'),
      confirm: message('recovery.endNow'),
      decline: message('terms.button.cancel'),
    };
    if (!(await this.dialogs.confirm(question))) return;
    await this.act((recovery) => recovery.endForHotel().then(() => this.hasEnded.set(true)));
  }

  private act(action: (recovery: Recovery) => Promise<void>): Promise<void> {
    return this.attempt.run(async () => action(await this.connection.recovery()));
  }
}
