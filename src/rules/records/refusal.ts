import { message, type Words } from '../../words/message';
import { ENGLISH } from '../../words/speaker';

export const HTTP_STATUS = {
  malformed: 400,
  bad_credentials: 401,
  unauthorized: 401,
  forbidden: 403,
  inactive: 403,
  not_found: 404,
  missing: 409,
  exists: 409,
  deleted: 409,
  venue_booked: 409,
  bad_transition: 409,
  own_order: 409,
  outdated: 409,
  closed: 409,
  went_back: 412,
  too_large: 413,
  invalid: 422,
  app_outdated: 426,
  too_many_attempts: 429,
} as const;

export type RefusalCode = keyof typeof HTTP_STATUS;

/** A request that is turned down for a reason. `problem` is for the user, and `message` is the same in English. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly problem: Words,
  ) {
    super(ENGLISH.say(problem));
  }
}

export const tooLarge = (): Refusal => new Refusal('too_large', message('rules.save.tooLarge'));
