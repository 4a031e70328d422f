import { effect, inject, Injectable } from '@angular/core';
import { Router } from '@angular/router';
import { Connection } from '../data/connection';
import { Language } from '../data/language';
import { Notifier } from './notifier';
import { PushLink } from './push-link';
import { settledNotices } from './settled-notices';

/** What notices do beyond the screens. It is loaded after launch, whichever screen is open. */
@Injectable({ providedIn: 'root' })
export class NoticeWatch {
  constructor() {
    const [notices, connection, words, router] = [
      settledNotices(),
      inject(Connection),
      inject(Language),
      inject(Router),
    ];
    inject(Notifier);
    inject(PushLink);
    // A tab that was opened in the background has painted nothing, and so has not asked for them.
    connection.loadAll();

    effect(() => {
      const count = notices().length;
      document.title = count > 0 ? words.t('notices.title', { count }) : words.t('shell.app');
    });

    // Opening its order deals with a notice that is only for information.
    effect(() => {
      router.lastSuccessfulNavigation();
      const read = notices().find(({ forInformation, path }) => forInformation && path === router.url);
      if (read) connection.dismiss([read.key]);
    });
  }
}
