import { findMeter } from '../../services/meters/meterReadings';
import { useAccountQuery } from '../data/useAccountQuery';

export function useMeter(projectId: string) {
  return useAccountQuery(['meter', projectId], (account) => findMeter(account, projectId));
}
