import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { changeLocalDateTime, getDefaultTimeRange, type LocalDateTime } from '../../services/time/timeRanges';
import { createTimeRangeSchema, type TimeRange } from '../../services/time/timeSessions';
import type { TimeSession } from '../../db/rows';
import { useServices } from '../useServices';
import { useValidatedForm } from '../forms/useValidatedForm';

/** The start and end of `session`, or of a new one. Values that the user has not chosen follow the others. */
export function useTimeRangeForm(session: TimeSession | undefined) {
  const { clock } = useServices();
  const [initialRange] = useState(() =>
    session
      ? { startedAt: session.startedAt, endedAt: session.endedAt ?? clock.now() }
      : getDefaultTimeRange(clock.now()),
  );
  const form = useValidatedForm(createTimeRangeSchema(clock), initialRange);
  const { isSubmitted } = form.formState;
  const [startedAt, endedAt] = useWatch({ control: form.control, name: ['startedAt', 'endedAt'] });
  const [isStartChosen, setIsStartChosen] = useState(Boolean(session));
  const [isEndDayChosen, setIsEndDayChosen] = useState(Boolean(session));

  function setInstant(name: keyof TimeRange, instant: number): void {
    form.setValue(name, instant, { shouldDirty: true });
    // The end carries the errors of the whole range, so a new start must revalidate it too.
    if (isSubmitted) void form.trigger();
  }

  function changeStart(changes: Partial<LocalDateTime>): void {
    setIsStartChosen(true);
    setInstant('startedAt', changeLocalDateTime(startedAt, changes));
    if (changes.day && !isEndDayChosen) setInstant('endedAt', changeLocalDateTime(endedAt, changes));
  }

  function changeEnd(changes: Partial<LocalDateTime>): void {
    if (changes.day) setIsEndDayChosen(true);
    setInstant('endedAt', changeLocalDateTime(endedAt, changes));
  }

  function changeDuration(durationMs: number): void {
    if (isStartChosen) setInstant('endedAt', startedAt + durationMs);
    else setInstant('startedAt', endedAt - durationMs);
  }

  return { form, durationMs: endedAt - startedAt, changeStart, changeEnd, changeDuration };
}
