import punycode from 'punycode.js';

const MAX_TEXT_LENGTH = 2000;
const ADDRESS = /^(?:(https?):\/\/)?([^\s/?#:@\\]+)(:\d{1,5})?([/?#][^\s\\<>"]*)?$/i;
const HOST = /^(?:[a-z\d][a-z\d-]{0,62}\.)+(?:[a-z]{2,63}|xn--[a-z\d-]{1,59})$/;
const HOST_LETTERS = /^[\p{L}\p{M}\d.-]+$/u;
const CONTROL = /\p{C}/u;

/**
 * The http(s) address that the text names, or null. An address with no scheme gets `http://`,
 * which sites with https redirect. `URL` is not used, because it differs on React Native.
 */
export function readWebsite(raw: string): string | null {
  const text = raw.trim();
  const match = text.length <= MAX_TEXT_LENGTH && !CONTROL.test(text) && ADDRESS.exec(text);
  if (!match) return null;
  const [, scheme = 'http', name, port = '', path = ''] = match;
  if (!HOST_LETTERS.test(name)) return null;
  const host = punycode.toASCII(name.normalize('NFKC').toLowerCase());
  return HOST.test(host) ? `${scheme.toLowerCase()}://${host}${port}${path}` : null;
}
