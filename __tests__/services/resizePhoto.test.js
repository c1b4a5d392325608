import { computeUploadWidth } from '../../services/resizePhoto';

test.each([
  ['a landscape photo', 4032, 3024, 2000],
  ['a portrait photo', 3024, 4032, 1500],
  ['a small image', 800, 600, 800],
  ['a scrolling screenshot', 1080, 9000, 900],
])('%s of %i × %i is uploaded %i wide', (_, width, height, expectedWidth) => {
  expect(computeUploadWidth({ width, height })).toBe(expectedWidth);
});
