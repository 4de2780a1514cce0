import { extractCode } from './extractCode';

test.each([
  ['482', '482'],
  ['482 913', '482913'],
  ['4829137', '482913'],
  ['४८२९१३', '482913'],
  ['Valid for 5 minutes: 482913 is your Dhuri code.', '482913'],
])('reads "%s" as %s', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
