import { Button, FieldError } from '../../../components/ui';
import { canBeOngoing, proposeEndDate } from '../../../domain/cycle/period';
import { useCycleOverview } from '../../../hooks/useCycleOverview';
import { usePeriodLogging } from '../../../hooks/usePeriodLogging';

/** End period while one is running, or Start period from the first day of the likely window. */
export function DuePeriodButtons() {
  const { prediction, openPeriod, profile, today } = useCycleOverview();
  const { startPeriod, endPeriod, chooseEndDate, errorMessage } = usePeriodLogging();

  // On the first day, End would appear under the second tap of a double tap on Start.
  if (openPeriod && openPeriod.startDate < today && canBeOngoing(openPeriod.startDate, today)) {
    const isPastTypicalEnd = today > proposeEndDate({ startDate: openPeriod.startDate, profile });
    return (
      <>
        <Button label="End period today" variant="secondary" onPress={() => endPeriod(today)} />
        {isPastTypicalEnd && (
          <Button label="It ended earlier" variant="text" isCompact onPress={chooseEndDate} />
        )}
        <FieldError message={errorMessage} />
      </>
    );
  }
  if (today < prediction.earliestDate) {
    return null;
  }
  return (
    <>
      <Button label="Start period today" icon="water" onPress={() => startPeriod(today)} />
      <FieldError message={errorMessage} />
    </>
  );
}
