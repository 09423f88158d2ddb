import { parseCredential } from '../../../src/commands/credentials';
import { locateSite } from '../../../src/commands/siteAddress';

const KEY = `${'ab12'.repeat(6)}:${'cd34'.repeat(16)}`;

test.each([
  ['example.com', 'https://example.com'],
  ['  HTTPS://Example.COM/ \r\n', 'https://example.com'],
  ['example. com', 'https://example.com'],
  ['https: // example.com', 'https://example.com'],
  ['https//example.com', 'https://example.com'],
  ['https://https://example.com', 'https://example.com'],
  ['\u200eexample.com\u00a0', 'https://example.com'],
  ['ｅｘａｍｐｌｅ。ｃｏｍ', 'https://example.com'],
  ['My blog: <https://example.com>.', 'https://example.com'],
  ['example.com/?ref=mail#top', 'https://example.com'],
  ['example.com/blog/ghost/#/posts', 'https://example.com/blog'],
  ['example.com/blog/ghost/api/admin/', 'https://example.com/blog'],
  ['bücher.example', 'https://xn--bcher-kva.example'],
  ['пример.рф', 'https://xn--e1afmkfd.xn--p1ai'],
  ['httpster.example', 'https://httpster.example'],
  ['http://example.com', 'https://example.com'],
  ['http://127.0.0.1.example.com', 'https://127.0.0.1.example.com'],
  ['http://192.168.1.20:2368/', 'http://192.168.1.20:2368'],
])('%j is looked for at %s', (typed, address) => {
  expect(locateSite(typed).addresses[0]).toBe(address);
});

test('a post leads to its site, and a private address is tried both ways', () => {
  expect(locateSite('a.example/blog/hello/').addresses).toEqual([
    'https://a.example/blog/hello',
    'https://a.example/blog',
    'https://a.example',
  ]);
  expect(locateSite('localhost:2368').addresses).toEqual(['https://localhost:2368', 'http://localhost:2368']);
});

test.each([
  [' ', /Enter the address/],
  ['my blog', /not a web address/],
  ['example,com', /not a web address/],
  ['me@example.com', /not a web address/],
  ['ftp://example.com', /not a web address/],
  [KEY, /not a web address/],
  ['a.example\nb.example', /more than one/],
  ['a.'.repeat(2000), /too long/],
])('address refusal %#', (typed, message) => {
  expect(() => locateSite(typed)).toThrow(message);
});

test.each([
  ` ${KEY}\r\n`,
  KEY.toUpperCase(),
  `“${KEY}”`,
  `Admin API key\n${KEY}\nCopy`,
  `GHOST_KEY='${KEY}';`,
  `${KEY.slice(0, 50)}\n${KEY.slice(50)}`,
  KEY.replace(':', ' ： \u200b'),
])('the key is found in %j', (typed) => {
  expect(parseCredential('adminKey', typed)).toBe(KEY);
});

test.each([
  ['ab'.repeat(13), /Content API key/],
  [KEY.slice(0, -1), /not a whole/],
  [KEY.slice(0, 25 + 26), /not a whole/],
  [`${KEY}0`, /not a whole/],
  [`${KEY} ${KEY.replace('a', 'b')}`, /more than one/],
])('key refusal %#', (typed, message) => {
  expect(() => parseCredential('adminKey', typed)).toThrow(message);
});
