import { Refusal } from '../../rules/records/refusal';
import { NotAnswered, OtherRelease, SignedOut, Unreachable } from './api';

const STORAGE_FAILURE =
  'This device could not store the change. Free some space and try again, or reload: what you entered is kept.';

/** Any error as a sentence for the user. `failure` says what it means when neither the server nor the network is the cause. */
export function problemOf(error: unknown, failure = STORAGE_FAILURE): string {
  if (error instanceof Refusal || error instanceof NotAnswered) return error.message;
  return `${failure} (${error instanceof Error ? error.message || error.name : String(error)})`;
}

export interface Trouble {
  kind: 'offline' | 'server' | 'release' | 'storage';
  message: string;
}

export function troubleOf(error: unknown): Trouble {
  if (error instanceof SignedOut)
    return {
      kind: 'server',
      message: 'Your sign-in has ended. Save what you are typing: it is sent when you sign in again.',
    };
  const message = problemOf(error);
  if (error instanceof Unreachable) return { kind: 'offline', message };
  if (error instanceof OtherRelease && error.appIsOlder) return { kind: 'release', message };
  return { kind: error instanceof NotAnswered || error instanceof Refusal ? 'server' : 'storage', message };
}
