import { useNavigation } from '@react-navigation/native';
import { Button, ListRow } from '../../../components/ui';
import { useActions } from '../../../context/StoreContext';
import { useIsConnected } from '../hooks/useIsConnected';
import { UPLOAD_STATE_STYLES } from '../photoText';

export function UploadStateRow({ photo }) {
  const navigation = useNavigation();
  const { retryUpload } = useActions();
  const isConnected = useIsConnected();
  const { icon, color, label } = UPLOAD_STATE_STYLES[photo.uploadState];

  if (photo.uploadState === 'failed') {
    return (
      <ListRow
        icon={icon}
        iconColor={color}
        title="Backup failed"
        subtitle={
          photo.isUploadRejected
            ? 'The server refused it. Your backup may be full.'
            : 'It didn’t reach the server.'
        }
        trailing={
          <Button label="Retry" variant="text" isCompact onPress={() => retryUpload(photo.id)} />
        }
      />
    );
  }

  const subtitles = {
    none: 'Photo backup is off',
    pending: isConnected ? 'Waiting to upload' : 'Uploads when you’re back online',
    uploaded: 'Encrypted before it left this phone',
  };
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={label}
      subtitle={subtitles[photo.uploadState]}
      hasChevron
      onPress={() => navigation.navigate('PhotoBackup')}
    />
  );
}
