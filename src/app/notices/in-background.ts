import { oneAtATime } from '../data/one-at-a-time';

/** Work that takes turns. A failure is only logged, since the same work comes round again. */
export function inBackground(): (work: () => Promise<void>) => void {
  const inTurn = oneAtATime();
  return (work) => void inTurn(work).catch(console.warn);
}
