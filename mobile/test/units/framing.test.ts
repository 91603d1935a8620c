import * as fc from 'fast-check';
import { centred, cropAreaOf, cropForUpload } from '../../src/lib/framing';

test('a landscape photo is cropped to its tall middle', () => {
  expect(cropAreaOf({ width: 4032, height: 3024 }, centred)).toEqual({
    originX: 882,
    originY: 0,
    width: 2268,
    height: 3024,
  });
});

test('no framing of any picture reaches past an edge', () => {
  const side = fc.integer({ min: 1, max: 9000 });
  const within = (min, max) => fc.double({ min, max, noNaN: true });
  const framings = fc.record({ zoom: within(1, 3), across: within(0, 1), down: within(0, 1) });
  fc.assert(
    fc.property(side, side, framings, (width, height, framing) => {
      const area = cropAreaOf({ width, height }, framing);
      const margins = [
        area.originX,
        area.originY,
        width - area.originX - area.width,
        height - area.originY - area.height,
      ];
      expect(Math.min(...margins, area.width - 1, area.height - 1)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a photo that compresses badly is made smaller until it is under 400 kB', async () => {
  const photos = { crop: async (uri, _area, { width }) => ({ uri, width, bytes: width * width }) };
  const cropped = await cropForUpload(photos, { uri: 'weave', width: 3024, height: 4032 }, centred);
  expect(cropped.bytes).toBeLessThanOrEqual(400_000);
});
