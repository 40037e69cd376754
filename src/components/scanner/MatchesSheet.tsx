import { useTranslation } from 'react-i18next';
import type { EntryWithParents } from '../../services/entries/entryQueries';
import { formatStepNumber } from '../../services/entries/stepNumbers';
import { getNoteExcerpt } from '../../services/labels/entryLabels';
import { AppText } from '../AppText';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { RingBadge } from '../RingBadge';
import { Sheet } from '../Sheet';

interface MatchesSheetProps {
  matches: EntryWithParents[];
  onSelect: (entryId: string) => void;
  onClose: () => void;
}

/** Offers the entries that share a code. It is open while there are `matches`. */
export function MatchesSheet({ matches, onSelect, onClose }: MatchesSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('scanner.matches.title')} isOpen={matches.length > 0} onClose={onClose}>
      <AppText color="muted">{t('scanner.matches.message')}</AppText>
      <ListGroup>
        {matches.map((match) => (
          <ListRow
            key={match.entry.id}
            leading={<RingBadge label={formatStepNumber(match.entry)} />}
            label={match.task.title}
            value={match.project.name}
            description={getNoteExcerpt(match.entry)}
            onPress={() => onSelect(match.entry.id)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
