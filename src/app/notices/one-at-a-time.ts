/** Runs work in the order in which it is given. A failure is only logged, since the same work comes round again. */
export function oneAtATime(): (work: () => Promise<void>) => void {
  let turn = Promise.resolve();
  return (work) => void (turn = turn.then(work).catch(console.warn));
}
