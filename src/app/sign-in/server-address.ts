import type { Reading } from '../../rules/money/typed-numbers';
import { message } from '../../words/message';

/** The origin of an address as people type or paste it: with or without https://, and with any path. */
export function readServerAddress(typed: string): Reading<string> {
  const text = typed.trim();
  if (/^http:/i.test(text)) return { problem: message('shell.signIn.needsHttps') };
  try {
    const url = new URL(/^\w+:\/\//.test(text) ? text : `https://${text}`);
    if (url.protocol === 'https:' && !url.username && !/\s/.test(text)) return { value: url.origin };
  } catch {
    // Not an address at all, which gets the same message.
  }
  return { problem: message('shell.signIn.notAnAddress') };
}
