import { useEffect } from 'react';
import { retainRecord } from '../../services/openForms';
import { useAccount } from '../useAccount';

/** Lets a form be saved after another device has deleted its record, or its new record's parent. */
export function useRetainedRecord(recordId: string | undefined): void {
  const account = useAccount();
  useEffect(() => (recordId ? retainRecord(account, recordId) : undefined), [account, recordId]);
}
