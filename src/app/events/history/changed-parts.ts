import { sameValue } from '../../../rules/records/records';
import { FORMATTED, formatted, message, type Words } from '../../../words/message';

/** Labelled fields follow a function's or a line's own list, in a list around it. */
const partsOf = (words: Words): readonly Words[] =>
  typeof words !== 'string' && words.key === FORMATTED && words.params?.['format'] === 'dots'
    ? (words.params['value'] as readonly Words[]).flatMap(partsOf)
    : [words].filter((part) => part !== '');

const isLabelled = (part: Words) => typeof part !== 'string' && part.key === 'rules.field.labelled';
const dotted = (parts: Words[]): Words => (parts.length > 0 ? formatted('dots', parts) : '');
const isAmong = (parts: readonly Words[], part: Words) => parts.some((other) => sameValue(other, part));

/** Says what a function or line kept only once, so that what changed in it stands out. */
export function changedParts(was: Words, is: Words): Record<'kept' | 'was' | 'is', Words> {
  const [before, after] = [partsOf(was), partsOf(is)];
  const kept = after.filter((part) => isAmong(before, part));
  if (kept.length === 0) return { kept: '', was, is };
  const others = (parts: readonly Words[]) => dotted(parts.filter((part) => !isAmong(kept, part)));
  const [gone, come] = [others(before), others(after)];
  // With neither a label nor an earlier value beside it, a bare "01:00" would say nothing.
  const isBare = !gone && !partsOf(come).every(isLabelled);
  return { kept: dotted(kept), was: gone, is: isBare ? message('rules.history.added', { what: come }) : come };
}
