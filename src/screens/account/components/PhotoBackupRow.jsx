import { useNavigation } from '@react-navigation/native';
import { useBackupSummary } from '../../../components/photos/useBackupSummary';
import { ListRow } from '../../../components/ui';

export function PhotoBackupRow() {
  const navigation = useNavigation();
  const summary = useBackupSummary();
  return (
    <ListRow
      icon="cloud-upload"
      iconColor="follicular"
      title="Photo backup"
      subtitle={summary}
      hasChevron
      onPress={() => navigation.navigate('PhotoBackup')}
    />
  );
}
