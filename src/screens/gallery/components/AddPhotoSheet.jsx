import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { BottomSheet, ListRow } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { usePermission } from '../../../hooks/usePermission';
import { PermissionDenied } from './PermissionDenied';

/** Offers the camera and the library, and asks for the permission of the one chosen. */
export function AddPhotoSheet({ album, onClose }) {
  const navigation = useNavigation();
  const { camera, photoFiles, photoLibrary } = useServices();
  const runAction = useActionRunner();
  const permissions = { camera: usePermission(camera), photoLibrary: usePermission(photoLibrary) };
  const [selectedServiceName, setSelectedServiceName] = useState(null);
  const [isBusy, setIsBusy] = useState(false);

  function openCamera() {
    navigation.navigate('PhotoCamera', { album });
  }

  async function openLibrary() {
    const image = await photoLibrary.pickPhoto();
    if (image) {
      const draftUri = await photoFiles.createDraft(image.uri);
      navigation.navigate('PhotoEditor', { draftUri, album, takenAt: image.takenAt });
    }
  }

  async function selectSource(serviceName, openSource) {
    const { permission, requestPermission } = permissions[serviceName];
    setSelectedServiceName(serviceName);
    setIsBusy(true);
    await runAction(async () => {
      if (permission === 'granted' || (await requestPermission()) === 'granted') {
        await openSource();
        onClose();
      }
    });
    setIsBusy(false);
  }

  return (
    <BottomSheet title="Add a photo" onClose={onClose}>
      {permissions[selectedServiceName]?.permission === 'denied' ? (
        <PermissionDenied serviceName={selectedServiceName} />
      ) : (
        <View>
          <ListRow
            icon="camera"
            title="Camera"
            subtitle="With a self-timer and a pose guide"
            hasChevron
            isDisabled={isBusy}
            onPress={() => selectSource('camera', openCamera)}
          />
          <ListRow
            icon="images"
            title="Photo library"
            subtitle="Keeps the date and removes the location"
            hasChevron
            isDisabled={isBusy}
            onPress={() => selectSource('photoLibrary', openLibrary)}
          />
        </View>
      )}
    </BottomSheet>
  );
}
