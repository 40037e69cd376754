import type { ComponentProps } from 'react';
import { useDurationText } from '../../hooks/time/useDurationText';
import { formatDuration } from '../../i18n/formatDuration';
import type { TotalTime } from '../../services/time/totalTime';
import { AppText } from '../AppText';

interface DurationTextProps extends ComponentProps<typeof AppText> {
  time: TotalTime;
  formatText?: (durationMs: number) => string;
}

/** The only component that renders again while a timer ticks. */
export function DurationText({ time, formatText = formatDuration, ...textProps }: DurationTextProps) {
  const text = useDurationText(time, formatText);
  return (
    <AppText variant="mono" {...textProps}>
      {text}
    </AppText>
  );
}
