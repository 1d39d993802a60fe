import { AppLockRow } from './AppLockRow';
import { PhotoBackupRow } from './PhotoBackupRow';
import { TitledGroup } from './TitledGroup';

export function YourDataGroup() {
  return (
    <TitledGroup
      title="Your data"
      footnote="Your records stay out of iCloud and Google backups. A new phone starts empty without your export and photo backup."
    >
      <AppLockRow />
      <PhotoBackupRow />
    </TitledGroup>
  );
}
