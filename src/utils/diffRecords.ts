import { differenceBy, isEqual, keyBy, pickBy } from 'es-toolkit';

/** Compares a list of records with its baseline, by id. */
export function diffRecords<Item extends { id: string }>(baselineItems: Item[], items: Item[]) {
  const baselineById = keyBy(baselineItems, (item): string => item.id);
  const changed = items.flatMap((item) => {
    const baseline = baselineById[item.id];
    const changedValues = pickBy(item, (value, name) => !isEqual(value, baseline?.[name as keyof Item]));
    return isEqual(item, baseline) ? [] : [{ item, changedValues, isAdded: !baseline }];
  });
  const removedIds = differenceBy(baselineItems, items, (item) => item.id).map((item) => item.id);
  return { changed, changedIds: changed.map(({ item }) => item.id), removedIds };
}
