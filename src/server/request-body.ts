import * as z from 'zod/mini';
import { Refusal } from '../rules/records/refusal';

export function readBody<T>(shape: z.ZodMiniType<T>, body: unknown): T {
  const result = shape.safeParse(body);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path ?? [];
  const part = path.length > 0 ? `“${z.core.toDotPath(path)}”` : 'its body';
  throw new Refusal('malformed', `The request is malformed: ${part} is missing or of the wrong kind.`);
}
