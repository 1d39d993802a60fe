import { useDialogs } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { useActions } from '../context/StoreContext';
import { getLastLoggedDate, getLatestEndDate, proposeEndDate } from '../domain/cycle/period';
import { addPeriodStart, proposePeriodClosure } from '../domain/cycle/periodLogging';
import { formatDateRange, formatShortDate } from '../domain/dateFormats';
import { addDays, getEarlierDate } from '../domain/dates';
import { useActionRunner } from './useActionRunner';
import { useCycleOverview } from './useCycleOverview';
import { useShortCycleConfirmation } from './useShortCycleConfirmation';
import { useUndoSnackbar } from './useUndoSnackbar';

const END_PICKER_TITLE = 'Last day of your period';

/** Asks when the open period ended. Resolves to it with that end date, or to null if cancelled. */
async function requestPeriodClosure({ requestChoice, pickDate }, proposal, nextStartDate) {
  const choice = await requestChoice({
    icon: 'water',
    title: 'End your previous period?',
    message: `The period that started on ${formatShortDate(proposal.startDate)} has no end yet.`,
    choices: [
      { label: `It ended on ${formatShortDate(proposal.endDate)}`, value: 'proposed' },
      { label: 'Choose another day', value: 'other', variant: 'secondary' },
    ],
  });
  if (choice !== 'other') {
    return choice && proposal;
  }
  const endDate = await pickDate({
    title: END_PICKER_TITLE,
    value: proposal.endDate,
    minimumDate: proposal.startDate,
    maximumDate: getLatestEndDate(proposal.startDate, nextStartDate),
  });
  return endDate && { ...proposal, endDate };
}

/** The Start period and End period flows, with their questions and Undo. See `useActionRunner`. */
export function usePeriodLogging() {
  const { cycles, profile, today, openPeriod } = useCycleOverview();
  const { haptics } = useServices();
  const actions = useActions();
  const dialogs = useDialogs();
  const offerUndo = useUndoSnackbar();
  const runAction = useActionRunner();
  const confirmShortCycle = useShortCycleConfirmation();

  function reportSaved({ startDate, endDate }, undoChange) {
    haptics.playSuccess();
    offerUndo(
      endDate
        ? `Period logged for ${formatDateRange(startDate, endDate)}.`
        : `Period started on ${formatShortDate(startDate)}.`,
      undoChange,
    );
  }

  async function logStart(startDate) {
    const proposal = proposePeriodClosure({ cycles, profile, startDate });
    // Throws for an invalid date before any question is asked.
    addPeriodStart({ cycles, profile, today, startDate, closedPeriod: proposal });

    const closedPeriod = proposal && (await requestPeriodClosure(dialogs, proposal, startDate));
    if ((proposal && !closedPeriod) || !(await confirmShortCycle({ startDate }))) {
      return;
    }
    const cycle = actions.startPeriod(startDate, closedPeriod);
    reportSaved(cycle, () => {
      actions.deleteCycle(cycle.id);
      if (closedPeriod) {
        actions.saveCycle(openPeriod);
      }
    });
  }

  async function logChosenStart(initialDate) {
    const latestCycle = cycles.at(-1);
    const startDate = await dialogs.pickDate({
      title: 'First day of your period',
      value: initialDate,
      minimumDate: latestCycle && addDays(getLastLoggedDate(latestCycle), 1),
      maximumDate: today,
    });
    if (startDate) {
      await logStart(startDate);
    }
  }

  function logEnd(endDate) {
    actions.endPeriod(endDate);
    reportSaved({ ...openPeriod, endDate }, () => actions.saveCycle(openPeriod));
  }

  async function logChosenEnd() {
    const { startDate } = openPeriod;
    const endDate = await dialogs.pickDate({
      title: END_PICKER_TITLE,
      value: proposeEndDate({ startDate, profile }),
      minimumDate: startDate,
      maximumDate: getEarlierDate(today, getLatestEndDate(startDate)),
    });
    if (endDate) {
      logEnd(endDate);
    }
  }

  return {
    startPeriod: (startDate, setError) => runAction(() => logStart(startDate), setError),
    endPeriod: (endDate, setError) => runAction(() => logEnd(endDate), setError),
    chooseStartDate: (initialDate) => runAction(() => logChosenStart(initialDate)),
    chooseEndDate: () => runAction(logChosenEnd),
  };
}
