import type { TotalTime } from '../../services/time/totalTime';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { DurationText } from './DurationText';

export function TotalTimeLabel({ time }: { time: TotalTime }) {
  const isRunning = time.runningSince !== null;
  const color = isRunning ? 'accent' : 'muted';
  return (
    <Row gap="xs">
      <Icon name={isRunning ? 'stopwatch' : 'time-outline'} size={15} color={color} />
      <DurationText time={time} color={color} />
    </Row>
  );
}
