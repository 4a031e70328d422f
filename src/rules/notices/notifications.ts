// How notices read on a lock screen, whether the device raises them or the server pushes them.
import type { LanguageCode } from '../../words/languages';
import type { Speaker } from '../../words/speaker';
import { type Notice, type NoticeKind, tabOf } from './notice';

const MOST_AT_ONCE = 5;

export interface DeviceNotification {
  /** A second notification with the same tag replaces the first. */
  tag: string;
  /** The notices that it tells of. */
  keys: string[];
  title: string;
  body: string;
  lang: string;
  path: string;
}

export function notificationsFor(notices: readonly Notice[], words: Speaker): DeviceNotification[] {
  const { say, t, locale: lang } = words;
  const [first] = notices;
  if (!first || notices.length <= MOST_AT_ONCE) {
    return notices.map(({ key, headline, subject, path }) => ({
      tag: key,
      keys: [key],
      title: say(headline),
      body: say(subject),
      lang,
      path,
    }));
  }
  const title = t('notices.many', { count: notices.length });
  const keys = notices.map(({ key }) => key);
  return [
    { tag: `from ${first.key}`, keys, title, body: t('notices.openToRead'), lang, path: `/${tabOf(first.kind)}` },
  ];
}

/** In the form that Angular's service worker shows. scripts/worker-preamble.js follows a tap. */
export const forServiceWorker = ({ title, body, tag, lang, path }: DeviceNotification) => ({
  title,
  body,
  tag,
  lang,
  icon: '/icon-192.png',
  data: { onActionClick: { default: { operation: 'focusLastFocusedOrOpen', url: path } } },
});

/** A browser's subscription. */
export interface PushAddress {
  endpoint: string;
  keys: { p256dh: string; auth: string };
}

export interface PushStatus {
  /** Turns false by itself when the push service says that the address has lapsed. */
  subscribed: boolean;
  /** The push service did not take the last push. */
  failing: boolean;
}

/** What a device tells the server, to be pushed to. */
export interface PushRequest extends PushAddress {
  language: LanguageCode;
  locale: string;
  muted: NoticeKind[];
}

/** Of the notices that an open app asked to raise itself. Any other is being pushed just now: ask again later. */
export interface Claim {
  granted: string[];
  pushed: string[];
}
