import { useNavigation } from '@react-navigation/native';
import { BackupSwitchRow } from '../../../components/photos/BackupSwitchRow';
import { ListRow } from '../../../components/ui';
import { AppLockRow } from './AppLockRow';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { TitledGroup } from './TitledGroup';

export function YourDataGroup() {
  const navigation = useNavigation();
  return (
    <TitledGroup
      title="Your data"
      footnote="Your records stay out of iCloud and Google backups. A new phone starts empty without your export and photo backup."
    >
      <AppLockRow />
      <BackupSwitchRow />
      <ListRow
        icon="key"
        iconColor="follicular"
        title="Backup details"
        subtitle="Recovery code, restore photos"
        hasChevron
        onPress={() => navigation.navigate('PhotoBackup')}
      />
      <ListRow
        icon="share"
        iconColor="follicular"
        title="Export data"
        subtitle="Needed for a new phone"
        hasChevron
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon="download"
        iconColor="follicular"
        title="Import data"
        subtitle="From this or another app"
        hasChevron
        onPress={() => navigation.navigate('Import')}
      />
      <DeleteAllDataRow />
    </TitledGroup>
  );
}
