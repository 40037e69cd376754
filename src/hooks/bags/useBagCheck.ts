import { union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeMatch, getBagInventory } from '../../services/labels/bagBatches';
import { listPrintableEntries } from '../../services/labels/entryLabels';
import { useAccountQuery } from '../data/useAccountQuery';
import { useBagCodeHandler } from './useBagCodeHandler';

/** Compares the scanned bags with those that the project has. */
export function useBagCheck(projectId: string, initialIds: string[] = []) {
  const { t } = useTranslation();
  const [scannedIds, setScannedIds] = useState(initialIds);
  const query = useAccountQuery(['printableEntries', { projectId }], (account) =>
    listPrintableEntries(account, { projectId }),
  );

  const checkCode = useBagCodeHandler((matches) => {
    const match = matches.find(({ project }) => project.id === projectId);
    if (!match) {
      return {
        status: 'ignored',
        message: t('bags.scan.otherProject', { project: matches[0].project.name }),
      };
    }
    if (scannedIds.includes(match.bag.id)) return { status: 'ignored', message: t('bags.scan.repeated') };
    setScannedIds((current) => union(current, [match.bag.id]));
    return { status: 'found', message: describeMatch(match) };
  });

  return { query, checkCode, ...getBagInventory(query.data ?? [], scannedIds) };
}
