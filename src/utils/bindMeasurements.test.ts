import { bindMeasurements } from './bindMeasurements';

test.each([
  ['End Mill 10 mm, 4 Flute', ['End', 'Mill', '10\u00A0mm,', '4\u00A0Flute']],
  ['Wheel 150 × 20 mm', ['Wheel', '150\u00A0×\u00A020\u00A0mm']],
  ['Gloves, Size 9 (L)', ['Gloves,', 'Size\u00A09\u00A0(L)']],
  ['Insert, Box of 10', ['Insert,', 'Box\u00A0of\u00A010']],
])('"%s" can wrap only between its measurements', (text, expectedParts) => {
  expect(bindMeasurements(text).split(' ')).toEqual(expectedParts);
});
