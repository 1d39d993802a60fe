import { useFormState, useWatch } from 'react-hook-form';
import { Banner, Card, DateField, ListGroup, SwitchRow } from '../../../components/ui';
import {
  canBeOngoing,
  countPeriodDays,
  getInitialEndDate,
  proposeEndDate,
} from '../../../domain/cycle/period';
import { getEarlierDate } from '../../../domain/dates';
import { formatCount } from '../../../domain/numbers';
import { useCycleOverview } from '../../../hooks/useCycleOverview';

const CLINICIAN_NOTE_PERIOD_LENGTH = 7;

/** The dates of the cycle `form`. A new period's end follows its start until she sets it. */
export function PeriodDateFields({ form, isNew }) {
  const { cycles, profile, today } = useCycleOverview();
  const { id, startDate, endDate } = useWatch({ control: form.control });
  const { errors, touchedFields } = useFormState({ control: form.control });

  const dayCount = startDate && endDate ? countPeriodDays(startDate, endDate) : 0;
  const isLatest = !cycles.some((cycle) => cycle.id !== id && cycle.startDate > startDate);
  const hasOngoingSwitch = startDate !== null && isLatest && canBeOngoing(startDate, today);

  function changeEndDate(date) {
    form.setValue('endDate', date, { shouldDirty: true, shouldTouch: true });
    form.clearErrors();
  }

  function changeStartDate(date) {
    form.setValue('startDate', date, { shouldDirty: true });
    if (isNew && !touchedFields.endDate) {
      form.setValue('endDate', getInitialEndDate({ cycles, profile, startDate: date, today }));
    }
    form.clearErrors();
  }

  function changeIsOngoing(isOngoing) {
    changeEndDate(isOngoing ? null : getEarlierDate(today, proposeEndDate({ startDate, profile })));
  }

  return (
    <>
      <Card>
        <DateField
          label="First day"
          value={startDate}
          today={today}
          error={errors.startDate?.message}
          onChange={changeStartDate}
        />
        <DateField
          label="Last day"
          value={endDate}
          placeholder={hasOngoingSwitch ? 'Ongoing' : 'Choose'}
          today={today}
          hint={dayCount > 0 ? `${formatCount(dayCount, 'day')} of bleeding` : null}
          error={errors.endDate?.message}
          onChange={changeEndDate}
        />
      </Card>
      {hasOngoingSwitch && (
        <ListGroup>
          <SwitchRow
            icon="water"
            iconColor="menstrual"
            title="Still ongoing"
            value={endDate === null}
            onChange={changeIsOngoing}
          />
        </ListGroup>
      )}
      {dayCount > CLINICIAN_NOTE_PERIOD_LENGTH && (
        <Banner message="Bleeding for more than 7 days is worth talking over with a clinician." />
      )}
    </>
  );
}
