import { createHash } from 'node:crypto';

/** The same `seed` gives the same sequence: SHA-256 in counter mode. */
export function createRandom(seed: number) {
  let counter = 0;
  const getDigest = () => createHash('sha256').update(`${seed}:${counter++}`).digest();
  const getFraction = () => getDigest().readUInt32BE() / 2 ** 32;
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));
  const drawBoolean = (probability: number) => getFraction() < probability;

  /** An item comes first with a probability that is proportional to its weight. */
  function shuffleItems<Item>(items: readonly Item[], getWeight = (_item: Item) => 1) {
    return items
      .map((item) => ({ item, key: -Math.log(getFraction()) / getWeight(item) }))
      .sort((left, right) => left.key - right.key)
      .map(({ item }) => item);
  }

  return {
    getInteger,
    drawBoolean,
    shuffleItems,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)],
    getRandomBytes: (count: number) => Uint8Array.from({ length: count }, () => getInteger(0, 255)),
    createUuid: () =>
      getDigest()
        .toString('hex')
        .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-4$3-8$4-$5'),
  };
}
