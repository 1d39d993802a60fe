import { useDialogs } from '../../context/DialogContext';
import { useActions } from '../../context/StoreContext';
import { useActionRunner } from '../../hooks/useActionRunner';

const ENABLE_DIALOG = {
  icon: 'cloud-upload',
  title: 'Turn on photo backup?',
  message:
    'Each photo is encrypted on this phone and sent to our server, over Wi-Fi or mobile data. We can read its date, cycle phase and album name, but never the image.',
  confirmLabel: 'Turn on backup',
};

const DISABLE_DIALOG = {
  icon: 'cloud-offline',
  title: 'Turn off photo backup?',
  message: 'Your photos stay on this phone. Should we also delete the copies on our server?',
  choices: [
    { label: 'Keep the copies', value: { shouldDeleteCopies: false }, variant: 'secondary' },
    { label: 'Delete the copies', value: { shouldDeleteCopies: true }, variant: 'danger' },
  ],
};

/** Returns `requestBackupChange(isOn)`, which asks the user and then turns backup on or off. */
export function useBackupSwitch() {
  const { enablePhotoBackup, disablePhotoBackup } = useActions();
  const { requestChoice, requestConfirmation } = useDialogs();
  const runAction = useActionRunner();

  async function requestEnable() {
    if (await requestConfirmation(ENABLE_DIALOG)) {
      await enablePhotoBackup();
    }
  }

  async function requestDisable() {
    const options = await requestChoice(DISABLE_DIALOG);
    if (options) {
      disablePhotoBackup(options);
    }
  }

  return (isOn) => runAction(isOn ? requestEnable : requestDisable);
}
