import { Screen, StackHeader } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../context/StoreContext';
import { BackupUnavailable } from './components/BackupUnavailable';
import { RestoreForm } from './components/RestoreForm';
import { RestoreProgress } from './components/RestoreProgress';

export function PhotoRestoreScreen() {
  const { backupApi } = useServices();
  const restore = useAppStore((state) => state.photoRestore);
  const content = restore ? <RestoreProgress restore={restore} /> : <RestoreForm />;

  return (
    <Screen header={<StackHeader title="Restore photos" />}>
      {backupApi ? content : <BackupUnavailable />}
    </Screen>
  );
}
