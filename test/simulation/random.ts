import { createCipheriv, hash } from 'node:crypto';
import { sortBy, sumBy } from 'es-toolkit';

export type Random = ReturnType<typeof createRandom>;

/** The only source of randomness in a history. It is also the devices' `RandomSource`. */
export function createRandom(seed: number) {
  const keystream = createCipheriv('aes-256-ctr', hash('sha256', String(seed), 'buffer'), Buffer.alloc(16));

  const createBytes = (byteCount: number) => keystream.update(Buffer.alloc(byteCount));
  const drawFraction = () => createBytes(4).readUInt32BE() / 2 ** 32;
  /** Both bounds are inclusive. */
  const drawInteger = (min: number, max: number) => min + Math.floor(drawFraction() * (max - min + 1));

  return {
    createBytes,
    drawInteger,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)],

    createUuid: () =>
      createBytes(15)
        .toString('hex')
        .replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-'),

    pickWeighted<Item extends { weight: number }>(items: Item[]): Item {
      let remainingWeight = drawFraction() * sumBy(items, (item) => item.weight);
      for (const item of items) {
        remainingWeight -= item.weight;
        if (remainingWeight < 0) return item;
      }
      throw new Error('items has no positive weight');
    },

    shuffleItems<Item>(items: Item[]): Item[] {
      const rankedItems = items.map((item) => ({ item, rank: drawFraction() }));
      return sortBy(rankedItems, ['rank']).map(({ item }) => item);
    },
  };
}
