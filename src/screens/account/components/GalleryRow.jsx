import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';
import { countRecords } from '../../../domain/monthlyRecords';
import { formatCount } from '../../../domain/numbers';

export function GalleryRow() {
  const navigation = useNavigation();
  const photoCount = useAppStore((state) => countRecords(state.photos));
  return (
    <ListRow
      icon="images"
      title="Gallery"
      subtitle={photoCount > 0 ? formatCount(photoCount, 'photo') : 'No photos yet'}
      hasChevron
      onPress={() => navigation.navigate('Gallery')}
    />
  );
}
