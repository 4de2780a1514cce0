import { expect, test } from 'vitest';
import { getStateTaxName, STATE_CODES } from './states';

test('levies UTGST only in the union territories without a legislature', () => {
  expect(STATE_CODES.filter((code) => getStateTaxName(code) === 'UTGST')).toEqual(['04', '26', '31', '35', '38', '97']);
});
