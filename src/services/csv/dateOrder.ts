import { uniq } from 'es-toolkit';
import { DATE_ORDERS, type DateOrder, type DateReadings } from './parseDate';

/** A cell that shows the user what each of `orders` would mean. */
export interface DateAmbiguity {
  cell: string;
  readings: DateReadings;
  orders: DateOrder[];
}

function hasDifferentReadings(readings: DateReadings, orders: readonly DateOrder[]): boolean {
  return uniq(orders.map((order) => readings[order])).length > 1;
}

/** Returns the one order in which a column's dates can be read, or what to ask the user. */
export function inferDateOrder(readingsByCell: Map<string, DateReadings>): DateOrder | DateAmbiguity {
  const dates = [...readingsByCell]
    .map(([cell, readings]) => ({ cell, readings }))
    .filter(({ readings }) => hasDifferentReadings(readings, DATE_ORDERS));

  const commonOrders = DATE_ORDERS.filter((order) => dates.every(({ readings }) => readings[order]));
  const possibleOrders = DATE_ORDERS.filter((order) => dates.some(({ readings }) => readings[order]));
  const orders = commonOrders.length > 0 ? commonOrders : possibleOrders;

  const ambiguousDates = dates.filter(({ readings }) => hasDifferentReadings(readings, orders));
  const example =
    ambiguousDates.find(({ readings }) => orders.every((order) => readings[order])) ?? ambiguousDates[0];
  return example ? { ...example, orders } : (orders[0] ?? 'ymd');
}
