import { Refusal } from '../../rules/records/refusal';
import { Unreachable } from './api';

const STORAGE_FAILURE = 'This device could not store the change. Free some space and try again.';

/** Any error as a sentence for the user. `failure` says what it means when neither the server nor the network is the cause. */
export function problemOf(error: unknown, failure = STORAGE_FAILURE): string {
  if (error instanceof Refusal || error instanceof Unreachable) return error.message;
  return `${failure} (${error instanceof Error ? error.message || error.name : String(error)})`;
}
