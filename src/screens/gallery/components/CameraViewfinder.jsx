import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../../components/ui';
import { radii, spacing } from '../../../constants/layout';
import { useServices } from '../../../context/ServicesContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useAppStore } from '../../../context/StoreContext';
import { listViewablePhotos } from '../../../domain/photos/photo';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppStatus } from '../../../hooks/useAppStatus';
import { usePalette } from '../../../hooks/usePalette';
import { useCountdown } from '../hooks/useCountdown';
import { CameraAlbumPicker } from './CameraAlbumPicker';
import { CameraOptions } from './CameraOptions';
import { MediaScreen } from './MediaScreen';
import { PhotoImage } from './PhotoImage';
import { ShutterButton } from './ShutterButton';

const CAMERA_ERROR_MESSAGE = 'The camera isn’t available. Close it and try again.';

/** `onCapture(draftUri)` receives each photo, and `onChange` the changed fields of `settings`. */
export function CameraViewfinder({ settings, onChange, onCapture }) {
  const { album, position, timerSeconds, isGuideVisible } = settings;
  const { appState, CameraPreview, haptics, photoFiles } = useServices();
  const photos = useAppStore((state) => state.photos);
  const palette = usePalette();
  const runAction = useActionRunner();
  const showSnackbar = useSnackbar();
  const isFocused = useIsFocused();
  const appStatus = useAppStatus();
  const cameraRef = useRef(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const guidePhoto = listViewablePhotos(photos).find((photo) => photo.album === album);

  async function capturePhoto() {
    setIsCapturing(true);
    haptics.playSelection();
    await runAction(async () => {
      onCapture(await photoFiles.createDraft(await cameraRef.current.capturePhoto()));
    });
    setIsCapturing(false);
  }

  const { remainingSeconds, startCountdown, cancelCountdown } = useCountdown(capturePhoto);
  const isCountingDown = remainingSeconds !== null;
  useEffect(() => appState.subscribe(cancelCountdown), [appState, cancelCountdown]);

  function handleShutterPress() {
    if (isCountingDown) {
      cancelCountdown();
    } else if (timerSeconds > 0) {
      startCountdown(timerSeconds);
    } else {
      capturePhoto();
    }
  }

  return (
    <MediaScreen
      actions={
        <CameraOptions settings={settings} hasGuide={Boolean(guidePhoto)} onChange={onChange} />
      }
    >
      <View style={styles.viewport}>
        <CameraPreview
          ref={cameraRef}
          position={position}
          isActive={isFocused && appStatus === 'active'}
          onError={() => showSnackbar({ message: CAMERA_ERROR_MESSAGE })}
        />
        {isGuideVisible && guidePhoto && (
          <PhotoImage
            localPath={guidePhoto.localPath}
            label={`Your last ${album} photo`}
            style={styles.guide}
          />
        )}
        {isCountingDown && (
          <View style={[styles.countdown, { backgroundColor: palette.scrim }]}>
            <AppText
              variant="display"
              color="onMedia"
              aria-live="assertive"
              allowFontScaling={false}
              style={styles.countdownText}
            >
              {remainingSeconds}
            </AppText>
          </View>
        )}
      </View>
      <CameraAlbumPicker value={album} onChange={(name) => onChange({ album: name })} />
      <View style={styles.controls}>
        <ShutterButton
          isCountingDown={isCountingDown}
          isDisabled={isCapturing}
          onPress={handleShutterPress}
        />
        <IconButton
          icon="camera-reverse"
          label={position === 'front' ? 'Use back camera' : 'Use front camera'}
          variant="media"
          isDisabled={isCapturing}
          onPress={() => onChange({ position: position === 'front' ? 'back' : 'front' })}
          style={styles.flipButton}
        />
      </View>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  guide: { opacity: 0.35 },
  countdown: { width: 160, height: 160, borderRadius: radii.pill, justifyContent: 'center' },
  countdownText: { fontSize: 96, lineHeight: 116, textAlign: 'center' },
  controls: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.sm },
  flipButton: { position: 'absolute', right: spacing.xxxl },
});
