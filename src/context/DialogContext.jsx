import { createContext, Fragment, useContext, useMemo, useState } from 'react';
import { ConfirmDialog } from '../components/ui/ConfirmDialog';
import { toInstant, toLocalDate, toLocalTime } from '../domain/dates';
import { useServices } from './ServicesContext';

// A date without a daylight-saving change, on which every time exists.
const TIME_PICKER_DATE = '2001-01-01';

const DialogContext = createContext(null);

/**
 * Returns functions that open a dialog and resolve with the answer, or with null (false for a
 * confirmation) if the user cancels or another dialog is open:
 *
 * - `requestChoice(props)`, with the props of `ConfirmDialog`
 * - `requestConfirmation({ confirmLabel, ...props })`
 * - `pickDate({ title, value, minimumDate, maximumDate })`, all as `YYYY-MM-DD`
 * - `pickTime({ title, value })`, as `HH:mm`
 */
export function useDialogs() {
  return useContext(DialogContext);
}

function createDialogs(openDialog, DatePicker) {
  function requestChoice(props) {
    return openDialog((close) => (
      <ConfirmDialog {...props} onSelect={close} onCancel={() => close(null)} />
    ));
  }

  async function requestConfirmation({ confirmLabel, ...props }) {
    const variant = props.isDestructive ? 'danger' : 'primary';
    const choices = [{ label: confirmLabel, value: true, variant }];
    return (await requestChoice({ ...props, choices })) ?? false;
  }

  function openPicker(props, convertInstant) {
    return openDialog((close) => (
      <DatePicker
        {...props}
        onConfirm={(instant) => close(convertInstant(instant))}
        onCancel={() => close(null)}
      />
    ));
  }

  function pickDate({ title, value, minimumDate, maximumDate }) {
    const props = {
      title,
      mode: 'date',
      value: toInstant(value, '12:00'),
      minimumDate: minimumDate && toInstant(minimumDate, '00:00'),
      maximumDate: maximumDate && toInstant(maximumDate, '23:59'),
    };
    return openPicker(props, toLocalDate);
  }

  function pickTime({ title, value }) {
    return openPicker(
      { title, mode: 'time', value: toInstant(TIME_PICKER_DATE, value) },
      toLocalTime,
    );
  }

  return { requestChoice, requestConfirmation, pickDate, pickTime };
}

/** Returns `openDialog(renderDialog)`, which shows one dialog at a time through `showElement`. */
function createDialogOpener(showElement) {
  let closeOpenDialog = null;

  return function openDialog(renderDialog) {
    // Android's picker cannot be replaced: it reports its result only to its first caller.
    if (closeOpenDialog) {
      return Promise.resolve(null);
    }
    return new Promise((resolve) => {
      function closeDialog(result) {
        if (closeOpenDialog === closeDialog) {
          closeOpenDialog = null;
          showElement(null);
          resolve(result);
        }
      }
      closeOpenDialog = closeDialog;
      showElement(renderDialog(closeDialog));
    });
  };
}

export function DialogProvider({ children }) {
  const { DatePicker } = useServices();
  const [dialog, setDialog] = useState({ id: 0, element: null });

  const dialogs = useMemo(() => {
    const showElement = (element) => setDialog(({ id }) => ({ id: id + 1, element }));
    return createDialogs(createDialogOpener(showElement), DatePicker);
  }, [DatePicker]);

  return (
    <DialogContext value={dialogs}>
      {children}
      <Fragment key={dialog.id}>{dialog.element}</Fragment>
    </DialogContext>
  );
}
