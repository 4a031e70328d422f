import { message } from '../../../words/message';
import type { Dialogs } from '../../ui/dialogs';
import { functionLabel } from '../choices';
import { type BlockDraft, inTimeOrder } from './block-draft';
import type { ScheduleDraft } from './schedule-draft';

/** Asks whether the lines of a function that is going go too, or move. False if the user backs out. */
export async function settleLines(schedule: ScheduleDraft, block: BlockDraft, dialogs: Dialogs): Promise<boolean> {
  const lines = schedule.lines.of(block.id);
  if (lines.length === 0) return true;
  const others = inTimeOrder(schedule.blocks.drafts().filter((other) => other !== block));
  const answer = await dialogs.choose<{ blockId?: string | null }>(
    message('forms.remove.header', { name: block.title(), count: lines.length }),
    [
      { value: {}, text: message('forms.remove.too'), destructive: true },
      ...others.map((other) => ({
        value: { blockId: other.id },
        text: message('forms.remove.moveTo', {
          function: functionLabel(other.name(), other.venueName(), other.when()),
        }),
      })),
      ...(others.length > 1 ? [{ value: { blockId: null }, text: message('forms.remove.toWholeEvent') }] : []),
    ],
  );
  if (answer) schedule.lines.send(lines, answer.blockId);
  return !!answer;
}
