import { expect, test } from 'vitest';
import { inEnglish } from '../../../test/support/in-english';
import { readServerAddress } from './server-address';

test.each([' Banquet.Example.com ', 'https://banquet.example.com/', 'HTTPS://banquet.example.com/diary?x=1'])(
  '%s is the one origin',
  (typed) => {
    expect(readServerAddress(typed)).toEqual({ value: 'https://banquet.example.com' });
  },
);

test.each(['', 'my hotel', 'ann@example.com', 'ftp://example.com', 'http://example.com'])(
  '“%s” gets a message',
  (typed) => {
    expect(inEnglish(readServerAddress(typed))).toEqual({ problem: expect.stringMatching(/address/) });
  },
);
