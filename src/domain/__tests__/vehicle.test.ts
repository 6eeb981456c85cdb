import { parseNickname } from '../vehicle';

it.each([
  ['  Blue   Van ', 'Blue Van'],
  ['Blue\nVan', 'Blue Van'],
  ['W', 'W'],
  ['x'.repeat(30), 'x'.repeat(30)],
  ['🚐'.repeat(30), '🚐'.repeat(30)],
  ['x'.repeat(31), null],
  ['   ', null],
])('parses the nickname %j as %j', (text, expectedNickname) => {
  expect(parseNickname(text)).toBe(expectedNickname);
});
