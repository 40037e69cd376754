import type { TFunction } from 'i18next';
import type { Torque, TorqueUnit } from '../../protocol/records/partValues';

/** These symbols are the same in every language. */
export const TORQUE_UNIT_SYMBOLS: Record<TorqueUnit, string> = {
  Nm: 'N·m',
  cNm: 'cN·m',
  lbfFt: 'lbf·ft',
  lbfIn: 'lbf·in',
  kgfM: 'kgf·m',
  kgfCm: 'kgf·cm',
};

/** Returns "24 N·m". */
export function formatTorque(t: TFunction, { value, unit }: Torque): string {
  // i18next passes these values to Intl.NumberFormat as options, and it would reject this `unit`.
  return t('parts.torque', { value, symbol: TORQUE_UNIT_SYMBOLS[unit] });
}

/** Returns "4 × M8×25 bolt". */
export function formatPart(t: TFunction, { name, count }: { name: string; count: number }): string {
  return t('parts.nameWithCount', { quantity: count, name });
}
