import * as z from 'zod/mini';
import { Refusal } from '../../rules/records/refusal';
import { message } from '../../words/message';

export function readBody<T>(shape: z.ZodMiniType<T>, body: unknown): T {
  const result = shape.safeParse(body);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path ?? [];
  throw new Refusal('malformed', message('rules.server.badPart', { part: z.core.toDotPath(path) || 'body' }));
}
