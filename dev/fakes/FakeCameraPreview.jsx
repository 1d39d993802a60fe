import { useImperativeHandle, useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';
import { drawSampleImage } from './drawSampleImage';

/** Shows and captures a drawn figure, in a different color for each camera. */
export function FakeCameraPreview({ ref, position }) {
  const uri = useMemo(
    () => drawSampleImage(position === 'front' ? 'follicular' : 'luteal', { offsetX: 30 }),
    [position],
  );
  useImperativeHandle(ref, () => ({ capturePhoto: async () => uri }));
  return <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />;
}
