import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../../rules/records/refusal';
import { message } from '../../words/message';
import { verifyPassword } from './passwords';

const FAILURES_PER_EMAIL = 10;
const FAILURES_PER_ADDRESS = 100;

export type PasswordCheck = (
  request: FastifyRequest,
  attempt: { email: string; password: string; hash: string | undefined },
) => Promise<boolean>;

/** Checks passwords, and refuses to after too many failures in a minute. */
export async function guardPasswords(app: FastifyInstance): Promise<PasswordCheck> {
  await app.register(rateLimit, { global: false, timeWindow: '1 minute' });
  const emails = new WeakMap<FastifyRequest, string>();
  const limits = [
    app.createRateLimit({ max: FAILURES_PER_EMAIL, keyGenerator: (request) => emails.get(request) ?? '' }),
    app.createRateLimit({ max: FAILURES_PER_ADDRESS }),
  ];

  async function refuseIfLimited(request: FastifyRequest): Promise<void> {
    for (const limit of limits) {
      const state = await limit(request, { increment: false });
      if (!state.isAllowed && state.isExceeded)
        throw new Refusal('too_many_attempts', message('rules.server.tooManyAttempts'));
    }
  }

  return async (request, { email, password, hash }) => {
    emails.set(request, email);
    await refuseIfLimited(request);
    const right = await verifyPassword(password, hash);
    // Guesses sent together all pass the first look, so the answer is withheld if the limit was reached meanwhile.
    await refuseIfLimited(request);
    if (!right) await Promise.all(limits.map((limit) => limit(request)));
    return right;
  };
}
