import fc from 'fast-check';
import { expect, it } from 'vitest';

import { fieldValues, FUZZ, jumbleOf } from '../../../test/field-values';
import { readWebsite } from '../websites';

it.each([
  { raw: ' HTTPS://Example.org:8443/A?b#c ', expected: 'https://example.org:8443/A?b#c' },
  { raw: 'hôpital.mc', expected: 'http://xn--hpital-ixa.mc' },
  { raw: 'javascript:alert(1)', expected: null },
  { raw: 'ftp://example.org', expected: null },
  { raw: 'info@example.org', expected: null },
  { raw: 'https://bank.example@evil.example', expected: null },
  { raw: '9856026306', expected: null },
  ...fieldValues<string>('websites'),
])('reads $raw as $expected', ({ raw, expected }) => expect(readWebsite(raw)).toBe(expected));

it('gives only http(s) links, whose host a browser reads the same way', () => {
  const texts = jumbleOf('http://', 'javascript:', 'a.org', 'ñ', '.', '/', '\\', '@', ':8', '\n');
  const property = fc.property(fc.oneof(texts, fc.string({ unit: 'binary' })), (text) => {
    const link = readWebsite(text);
    if (!link) return;
    const { protocol, hostname } = new URL(link);
    expect(protocol).toMatch(/^https?:$/);
    expect(link.startsWith(`${protocol}//${hostname}`)).toBe(true);
  });
  fc.assert(property, FUZZ);
});
