import { Refusal } from '../../rules/records/refusal';
import { message, type Words } from '../../words/message';
import { NotAnswered, OtherRelease, Unreachable } from './api';

/** Any error as a sentence for the user. `what` says what it means when neither the server nor the network is the cause. */
export function problemOf(error: unknown, what: Words = message('shell.storage.failed')): Words {
  if (error instanceof Refusal || error instanceof NotAnswered) return error.problem;
  return message('shell.failure', {
    what,
    cause: error instanceof Error ? error.message || error.name : String(error),
  });
}

export interface Trouble {
  kind: 'offline' | 'server' | 'release' | 'storage';
  problem: Words;
}

export function troubleOf(error: unknown): Trouble {
  const problem = problemOf(error);
  if (error instanceof Unreachable) return { kind: 'offline', problem };
  if (error instanceof OtherRelease && error.appIsOlder) return { kind: 'release', problem };
  return { kind: error instanceof NotAnswered || error instanceof Refusal ? 'server' : 'storage', problem };
}
