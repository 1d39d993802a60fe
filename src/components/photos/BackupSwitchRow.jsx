import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useActions, useAppStore } from '../../context/StoreContext';
import { useIsReadOnly } from '../../hooks/useAccessLevel';
import { useActionRunner } from '../../hooks/useActionRunner';
import { SwitchRow } from '../ui';
import { describeBackup } from './describeBackup';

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

/** Asks, then turns backup on or off. Turning it on needs Pro, and leads to the recovery code. */
export function BackupSwitchRow() {
  const navigation = useNavigation();
  const { backupApi } = useServices();
  const { enablePhotoBackup, disablePhotoBackup } = useActions();
  const { requestChoice, requestConfirmation } = useDialogs();
  const isBackupEnabled = useAppStore((state) => state.profile.photoBackup);
  const summary = useAppStore(describeBackup);
  const isReadOnly = useIsReadOnly();
  const runAction = useActionRunner();

  async function requestEnable() {
    if (isReadOnly) {
      navigation.navigate('Paywall');
    } else if (await requestConfirmation(ENABLE_DIALOG)) {
      await enablePhotoBackup();
      navigation.navigate('PhotoBackup');
    }
  }

  async function requestDisable() {
    const options = await requestChoice(DISABLE_DIALOG);
    if (options) {
      disablePhotoBackup(options);
    }
  }

  return (
    <SwitchRow
      icon="cloud-upload"
      iconColor="follicular"
      title="Photo backup"
      subtitle={backupApi ? summary : 'Unavailable in this version'}
      value={isBackupEnabled}
      isDisabled={!backupApi}
      onChange={(isOn) => runAction(isOn ? requestEnable : requestDisable)}
    />
  );
}
