import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/ui';
import { radii, sizes, spacing } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { CameraViewfinder } from './components/CameraViewfinder';
import { MediaChip } from './components/MediaChip';
import { MediaScreen } from './components/MediaScreen';
import { PhotoImage } from './components/PhotoImage';

const INITIAL_SETTINGS = { position: 'front', timerSeconds: 0, isGuideVisible: false };

/** Takes a photo for `album`. The caller has obtained the camera permission. */
export function PhotoCameraScreen({ navigation, route }) {
  const { photoFiles } = useServices();
  const [settings, setSettings] = useState({ ...INITIAL_SETTINGS, album: route.params.album });
  const [draftUri, setDraftUri] = useState(null);
  const isDraftAcceptedRef = useRef(false);

  useEffect(
    () => () => {
      if (draftUri && !isDraftAcceptedRef.current) {
        photoFiles.deleteDraft(draftUri);
      }
    },
    [draftUri, photoFiles],
  );

  function acceptDraft() {
    if (!isDraftAcceptedRef.current) {
      isDraftAcceptedRef.current = true;
      navigation.replace('PhotoEditor', { draftUri, album: settings.album });
    }
  }

  if (!draftUri) {
    return (
      <CameraViewfinder
        settings={settings}
        onChange={(changes) => setSettings({ ...settings, ...changes })}
        onCapture={setDraftUri}
      />
    );
  }
  return (
    <MediaScreen title="Use this photo?">
      <View style={styles.image}>
        <PhotoImage draftUri={draftUri} label="The photo you just took" />
      </View>
      <Row gap="md" style={styles.buttons}>
        <MediaChip
          icon="refresh"
          label="Retake"
          textVariant="row"
          onPress={() => setDraftUri(null)}
          style={styles.button}
        />
        <MediaChip
          icon="checkmark"
          label="Use"
          textVariant="row"
          isFilled
          onPress={acceptDraft}
          style={styles.button}
        />
      </Row>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  buttons: { padding: spacing.lg },
  button: { flex: 1, minHeight: sizes.button, borderRadius: radii.button },
});
