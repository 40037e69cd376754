import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../i18n/formatDuration';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Row } from '../Row';

const PRESETS_MS = [15, 30, 60, 120, 240].map(minutesToMilliseconds);

interface DurationCardProps {
  durationMs: number;
  onChange: (durationMs: number) => void;
}

export function DurationCard({ durationMs, onChange }: DurationCardProps) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Row accessible justify="space-between" wrap>
          <AppText variant="overline" color="muted">
            {t('time.form.duration')}
          </AppText>
          <AppText variant="title">{formatDuration(durationMs)}</AppText>
        </Row>
      </Card>
      <ChipRow>
        {PRESETS_MS.map((presetMs) => (
          <Chip
            key={presetMs}
            label={formatDuration(presetMs)}
            aria-label={t('time.form.setDuration', { duration: formatDuration(presetMs) })}
            isSelected={presetMs === durationMs}
            onPress={() => onChange(presetMs)}
          />
        ))}
      </ChipRow>
    </>
  );
}
