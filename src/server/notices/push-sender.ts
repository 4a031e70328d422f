import type { Agent } from 'node:https';
import { setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Notice } from '../../rules/notices/notice';
import { type Claim, type DeviceNotification, notificationsFor } from '../../rules/notices/notifications';
import { loadLanguage } from '../../words/languages';
import { speakerFor } from '../../words/speaker';
import type { Database } from '../database/database';
import type { QueuedPush, Subscription } from '../database/push-store';
import { NoticeReader } from './notice-reader';
import { type Answer, push, waitAskedFor } from './push-service';
import { queuePushes } from './queue-pushes';
import { VapidTokens } from './vapid';

export interface PushOptions {
  /** Makes the connections to the push services. */
  agent?: Agent;
  /** A mailto: or https: address at which the push services can reach whoever runs the server. */
  contact?: string;
  lookEveryMs?: number;
  timeoutMs?: number;
}

/** While more keep coming, a device's notices are held for this many looks, so that a burst can become one. */
const MOST_LOOKS_HELD = 6;
/** With the waits below, about a day. */
const MOST_ATTEMPTS = 30;
const waitAfter = (attempts: number) => Math.min(10_000 * 2 ** attempts, 3_600_000);
const STOP_GRACE_MS = 1000;

/** Works through the queue of pushes beside the API. Each device has its own turn, so a slow service holds up no other. */
export class PushSender {
  private readonly timer: NodeJS.Timeout;
  private readonly tokens: VapidTokens;
  private readonly report = (error: unknown) => this.log.error(error);
  private turn: Promise<void> = Promise.resolve();
  private looksWaiting = 0;
  private looksHeld = new Map<string, number>();
  private readonly sending = new Map<string, Promise<void>>();
  /** The notices that are on their way to each sign-in. */
  private readonly onTheWay = new Map<string, string[]>();
  private state: 'running' | 'stopping' | 'stopped' = 'running';

  constructor(
    private readonly database: Database,
    private readonly now: () => Date,
    private readonly options: PushOptions,
    private readonly log: FastifyBaseLogger,
  ) {
    this.tokens = new VapidTokens(database, options.contact);
    this.timer = setInterval(() => this.looksWaiting === 0 && void this.look(), options.lookEveryMs ?? 500).unref();
  }

  /** Resolves once what is new is queued. It does not wait for anything to be sent. */
  look(): Promise<void> {
    this.looksWaiting += 1;
    return (this.turn = this.turn
      .then(async () => {
        if (this.state === 'running') this.startSending(await queuePushes(this.database, this.now()));
      })
      .catch(this.report)
      .finally(() => (this.looksWaiting -= 1)));
  }

  /** Hands notices over to the open app, unless a push has told of them or is doing so. */
  claim(sessionId: string, keys: readonly string[]): Claim {
    const { pushes } = this.database;
    return this.database.transaction(() => {
      const pushed = keys.filter((key) => pushes.stateOf(sessionId, key) === 'pushed');
      const granted = keys.filter((key) => !pushed.includes(key) && !this.onTheWay.get(sessionId)?.includes(key));
      pushes.claim(sessionId, granted);
      return { granted, pushed };
    });
  }

  /** A push that is still unanswered stays queued. */
  async stop(): Promise<void> {
    this.state = 'stopping';
    clearInterval(this.timer);
    await this.turn;
    await Promise.race([Promise.all(this.sending.values()), setTimeout(STOP_GRACE_MS, undefined, { ref: false })]);
    this.state = 'stopped';
  }

  private startSending(justQueued: ReadonlySet<string>): void {
    this.looksHeld = new Map([...justQueued].map((id) => [id, (this.looksHeld.get(id) ?? 0) + 1]));
    for (const subscription of this.database.pushes.subscriptions(this.now())) {
      const { sessionId } = subscription;
      if ((this.looksHeld.get(sessionId) ?? 0) % MOST_LOOKS_HELD !== 0 || this.sending.has(sessionId)) continue;
      if (this.database.pushes.due(sessionId, this.now()).length === 0) continue;
      const sent = this.sendAllDue(subscription).catch(this.report);
      this.sending.set(
        sessionId,
        sent.finally(() => this.sending.delete(sessionId)),
      );
    }
  }

  /** The queue is read again for each push, because a sign-out, a claim or a change may have come in between. */
  private async sendAllDue(subscription: Subscription): Promise<void> {
    await loadLanguage(subscription.target.language);
    while (this.state === 'running') {
      const { due, notices } = await this.readDue(subscription);
      const [notification] = this.state === 'running' ? this.worthSending(subscription, due, notices) : [];
      if (!notification) return;
      const attempts = due.filter(({ key }) => notification.keys.includes(key)).map(({ attempts }) => attempts);
      await this.send(subscription, notification, Math.min(...attempts));
    }
  }

  /** Reading many events gives way to requests, so only what was due both before and after it counts. */
  private async readDue({ sessionId, userId }: Subscription): Promise<{ due: QueuedPush[]; notices: Notice[] }> {
    const { database } = this;
    const user = database.accounts.byId(userId)?.user;
    const before = database.pushes.due(sessionId, this.now());
    if (!user || before.length === 0) return { due: [], notices: [] };
    const reader = new NoticeReader(database.records(user.propertyId), this.now());
    const notices = await reader.noticesOf(user, [...new Set(before.map(({ eventId }) => eventId))]);
    const stillDue = new Set(database.pushes.due(sessionId, this.now()).map(({ key }) => key));
    return { due: before.filter(({ key }) => stillDue.has(key)), notices };
  }

  /** Takes off the queue whatever has been dealt with, dismissed, switched off or tried too often. */
  private worthSending(
    { sessionId, userId, target }: Subscription,
    due: QueuedPush[],
    standing: Notice[],
  ): DeviceNotification[] {
    const { database } = this;
    const keys = new Set(due.filter(({ attempts }) => attempts < MOST_ATTEMPTS).map(({ key }) => key));
    const notices = standing.filter(
      ({ key, kind }) => keys.has(key) && !target.muted.includes(kind) && !database.dismissals.has(userId, key),
    );
    const kept = new Set(notices.map(({ key }) => key));
    const skipped = due.map(({ key }) => key).filter((key) => !kept.has(key));
    if (skipped.length > 0) database.pushes.mark(sessionId, skipped, 'skipped');
    return notificationsFor(notices, speakerFor(target.language, target.locale));
  }

  private async send(subscription: Subscription, notification: DeviceNotification, attempts: number) {
    const { sessionId, target } = subscription;
    const { pushes } = this.database;
    const { agent, timeoutMs = 10_000 } = this.options;
    // Counted first, so that a crash or a full disk cannot repeat a push without end.
    pushes.countAttempt(sessionId, notification.keys, this.now().getTime() + timeoutMs + waitAfter(attempts));
    this.onTheWay.set(sessionId, notification.keys);
    try {
      const authorization = this.tokens.headerFor(target, this.now());
      const answer = await push(target, notification, { authorization, agent, timeoutMs });
      if (answer.delivery !== 'accepted') {
        // The rest of an endpoint is the device's secret.
        const { host } = new URL(target.endpoint);
        this.log.error({ host, status: answer.status, reason: answer.reason }, 'A push was not delivered.');
      }
      if (this.state !== 'stopped')
        this.database.transaction(() => this.settle(subscription, notification.keys, answer, attempts));
    } finally {
      this.onTheWay.delete(sessionId);
    }
  }

  private settle({ sessionId, target }: Subscription, keys: string[], answer: Answer, attempts: number): void {
    const { pushes } = this.database;
    const { delivery } = answer;
    if (delivery === 'unsubscribed') return pushes.dropEndpoint(target.endpoint);
    if (delivery === 'accepted') pushes.mark(sessionId, keys, 'pushed');
    if (delivery === 'refused') pushes.mark(sessionId, keys, 'skipped');
    const pause = waitAskedFor(answer, this.now()) || (delivery === 'throttled' ? waitAfter(attempts) : 0);
    pushes.noteAnswer(target.endpoint, {
      failing: delivery !== 'accepted',
      pausedUntil: pause && this.now().getTime() + pause,
    });
  }
}
