import type { ComponentProps } from 'react';
import { useDurationText } from '../../hooks/time/useDurationText';
import { formatDuration } from '../../i18n/formatDuration';
import type { TotalTime } from '../../services/time/totalTime';
import { AppText } from '../AppText';

interface DurationTextProps extends ComponentProps<typeof AppText> {
  time: TotalTime;
  formatText?: (durationMs: number) => string;
}

export function DurationText(props: DurationTextProps) {
  return props.time.runningSince === null ? <FixedDuration {...props} /> : <TickingDuration {...props} />;
}

function FixedDuration({ time, formatText = formatDuration, ...textProps }: DurationTextProps) {
  return (
    <AppText variant="mono" {...textProps}>
      {formatText(time.closedMs)}
    </AppText>
  );
}

/** The only component that renders again while a timer ticks. */
function TickingDuration({ time, formatText = formatDuration, ...textProps }: DurationTextProps) {
  const text = useDurationText(time, formatText);
  return (
    <AppText variant="mono" {...textProps}>
      {text}
    </AppText>
  );
}
