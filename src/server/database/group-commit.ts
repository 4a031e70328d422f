import type { Connection } from './connection';

interface Job {
  /** Does the work, and returns how to answer once it is on disk. */
  run: () => () => void;
  fail: (error: unknown) => void;
}

/** A group takes no further job after this long, so that heavy saves which arrive together let other requests by. */
const GROUP_MS = 50;

/** Commits the saves that arrive together in one transaction, because waiting for the disk is most of a save's cost. */
export class GroupCommit {
  private readonly waiting: Job[] = [];

  constructor(private readonly connection: Connection) {}

  /** Resolves only once the work is on disk. Work that throws is undone alone. */
  add<T>(work: () => T): Promise<T> {
    return new Promise((resolve, fail) => {
      const run = () => {
        const result = this.connection.transaction(work);
        return () => resolve(result);
      };
      if (this.waiting.push({ run, fail }) === 1) setImmediate(() => this.commit());
    });
  }

  private commit(): void {
    const jobs = this.waiting.splice(0);
    const until = performance.now() + GROUP_MS;
    const attempt = ({ run, fail }: Job) => {
      try {
        return run();
      } catch (error) {
        // SQLite has abandoned the whole transaction, so the jobs that follow would each commit on their own.
        if (!this.connection.inTransaction) throw error;
        return () => fail(error);
      }
    };
    const answers: (() => void)[] = [];
    try {
      this.connection.transaction(() => {
        for (const job of jobs) {
          answers.push(attempt(job));
          if (performance.now() > until) this.waiting.push(...jobs.splice(answers.length));
        }
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { fail } of jobs) fail(error);
    }
    if (this.waiting.length > 0) setImmediate(() => this.commit());
  }
}
