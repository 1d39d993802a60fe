import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Card, EditorHeader, FormField, Screen, TextField } from '../../components/ui';
import { useDialogs } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useActions } from '../../context/StoreContext';
import { getInitialEndDate, MAX_CYCLE_NOTE_LENGTH } from '../../domain/cycle/period';
import { validatePeriod } from '../../domain/cycle/periodValidation';
import { formatFullDate } from '../../domain/dateFormats';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useCycleOverview } from '../../hooks/useCycleOverview';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useShortCycleConfirmation } from '../../hooks/useShortCycleConfirmation';
import { PeriodDateFields } from './components/PeriodDateFields';

/** Edits the cycle `cycleId`, or adds one, optionally from a proposed `startDate`. */
export function CycleEditorScreen({ route }) {
  const { cycleId, startDate = null } = route.params ?? {};
  const { cycles, profile, today } = useCycleOverview();
  const { crypto, haptics } = useServices();
  const { saveCycle, deleteCycle } = useActions();
  const { requestConfirmation } = useDialogs();
  const confirmShortCycle = useShortCycleConfirmation();
  const runAction = useActionRunner();

  const [initialCycle] = useState(() => {
    const endDate = startDate && getInitialEndDate({ cycles, profile, startDate, today });
    return (
      cycles.find(({ id }) => id === cycleId) ?? { id: crypto.createUuid(), startDate, endDate }
    );
  });
  const form = useForm({ defaultValues: { ...initialCycle, note: initialCycle.note ?? '' } });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  async function submitCycle(values) {
    const cycle = { ...values, note: values.note.trim() || null };
    validatePeriod({ cycle, cycles, today });
    const hasSameStart = Boolean(cycleId) && cycle.startDate === initialCycle.startDate;
    if (hasSameStart || (await confirmShortCycle(cycle))) {
      saveCycle(cycle);
      haptics.playSuccess();
      leaveScreen();
    }
  }

  async function requestDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this period?',
      message: `The period that started on ${formatFullDate(initialCycle.startDate)} and its note will be deleted. Your other records stay.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteCycle(cycleId);
      leaveScreen();
    }
  }

  const handleSave = form.handleSubmit((values) =>
    runAction(() => submitCycle(values), form.setError),
  );
  const header = (
    <EditorHeader title={cycleId ? 'Edit period' : 'Add period'} onSave={handleSave} />
  );

  return (
    <Screen header={header}>
      <PeriodDateFields form={form} isNew={!cycleId} />
      <Card>
        <FormField
          form={form}
          name="note"
          component={TextField}
          label="Note"
          placeholder="Flow, cramps, anything you want to remember"
          maxLength={MAX_CYCLE_NOTE_LENGTH}
          multiline
        />
      </Card>
      {cycleId && (
        <Button
          label="Delete period"
          icon="trash-outline"
          variant="dangerText"
          onPress={requestDeletion}
        />
      )}
    </Screen>
  );
}
