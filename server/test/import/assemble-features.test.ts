import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assembleFeatures } from '../../src/places/import/assemble-features.js';

const getNodePosition = id => ({ lat: id, lon: -id });
const NODES = Array.from({ length: 20 }, (_, index) => ({
  type: 'node',
  id: index + 1,
  ...getNodePosition(index + 1),
}));

test('each way is yielded once with its positions, whatever the batch size', async () => {
  const refLists = fc.array(fc.array(fc.integer({ min: 1, max: NODES.length })));
  await fc.assert(
    fc.asyncProperty(refLists, fc.integer({ min: 1, max: 30 }), async (lists, maxNodeCount) => {
      const ways = lists.map((refs, id) => ({ type: 'way', id, refs, tags: { shop: 'bakery' } }));
      const lines = [];
      for await (const feature of assembleFeatures(
        () => [ways, NODES],
        () => true,
        maxNodeCount,
      )) {
        lines.push(...feature.lines);
      }
      expect(lines).toEqual(lists.map(refs => refs.map(getNodePosition)));
    }),
  );
});
