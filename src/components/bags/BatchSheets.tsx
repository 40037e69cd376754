import { uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { BagBatch } from '../../hooks/bags/useBagBatch';
import { getMatchKey } from '../../services/labels/bagBatches';
import type { LabelMatch } from '../../services/labels/labelLookup';
import { formatShortCode } from '../../services/labels/shortCodes';
import { IconButton } from '../IconButton';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';
import { Sheet } from '../Sheet';
import { BagCard } from './BagCard';
import { MoveBagsForm } from './MoveBagsForm';

export type BatchSheetName = 'review' | 'move';

interface BatchSheetsProps {
  batch: BagBatch;
  openSheet: BatchSheetName | null;
  onSheetChange: (openSheet: BatchSheetName | null) => void;
  onCheckProject: (projectId: string) => void;
}

/** Lists a batch's bags with what can be done to them. */
export function BatchSheets({ batch, openSheet, onSheetChange, onCheckProject }: BatchSheetsProps) {
  const { t } = useTranslation();
  const { matches } = batch;
  const projects = uniqBy(
    matches.map((match) => match.project),
    (project) => project.id,
  );
  const closeSheet = () => onSheetChange(null);

  function removeMatch(match: LabelMatch): void {
    if (matches.length === 1) closeSheet();
    batch.removeMatch(match);
  }

  function finishMove(): void {
    closeSheet();
    batch.clearMatches();
  }

  return (
    <>
      <Sheet
        title={t('bags.count', { count: matches.length })}
        isOpen={openSheet === 'review'}
        onClose={closeSheet}
      >
        <ListGroup>
          <ListRow icon="cube-outline" label={t('bags.move.title')} onPress={() => onSheetChange('move')} />
          {projects.map((project) => (
            <ListRow
              key={project.id}
              icon="checkmark-done-outline"
              label={t('bags.check.action')}
              description={project.name}
              onPress={() => onCheckProject(project.id)}
            />
          ))}
        </ListGroup>
        <SectionTitle title={t('bags.check.found')} />
        {matches.map((match) => (
          <BagCard
            key={getMatchKey(match)}
            match={match}
            trailingAction={
              <IconButton
                variant="plain"
                icon="close-circle-outline"
                label={t('bags.detach', { code: formatShortCode(match.bag.shortCode) })}
                onPress={() => removeMatch(match)}
              />
            }
          />
        ))}
      </Sheet>
      <Sheet title={t('bags.move.title')} isOpen={openSheet === 'move'} onClose={closeSheet}>
        <MoveBagsForm matches={matches} onMoved={finishMove} />
      </Sheet>
    </>
  );
}
