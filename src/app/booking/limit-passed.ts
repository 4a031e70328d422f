import { LIMITS } from '../../rules/records/limits';
import { type Message, message } from '../../words/message';

/** Why a save with these totals would be refused. Forms ask before they add, so that nobody types what cannot be kept. */
export function limitPassed({
  blocks = 0,
  lines,
  changes,
}: {
  blocks?: number;
  lines: number;
  changes: number;
}): Message | undefined {
  if (blocks > LIMITS.blocks) return message('rules.save.tooManyBlocks', { most: LIMITS.blocks });
  if (lines > LIMITS.lines) return message('rules.save.tooManyLines', { most: LIMITS.lines });
  return changes > LIMITS.changes ? message('rules.save.tooManyChanges', { most: LIMITS.changes }) : undefined;
}
