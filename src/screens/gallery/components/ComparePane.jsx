import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row, Touchable } from '../../../components/ui';
import { radii, spacing } from '../../../constants/layout';
import { getSpokenPhaseName, PHASE_STYLES } from '../../../constants/phases';
import { formatFullDate } from '../../../domain/dateFormats';
import { usePalette } from '../../../hooks/usePalette';
import { describePhoto } from '../photoText';
import { PHOTO_ASPECT_RATIO, PhotoImage } from './PhotoImage';

export function ComparePane({ photo, sideName, isSelected, onPress }) {
  const palette = usePalette();
  const phaseStyle = PHASE_STYLES[photo.phase];

  return (
    <Touchable
      aria-label={`On the ${sideName}: ${describePhoto(photo)}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.pane}
    >
      <View style={styles.image}>
        <PhotoImage localPath={photo.localPath} />
      </View>
      <View style={[styles.selectionBar, isSelected && { backgroundColor: palette.onMedia }]} />
      <AppText variant="row" color="onMedia" align="center">
        {formatFullDate(photo.takenAt)}
      </AppText>
      <Row gap="xs" style={styles.details}>
        {phaseStyle && <Icon name={phaseStyle.icon} size={13} color={phaseStyle.color} />}
        <AppText variant="caption" color="onMedia" numberOfLines={2} style={styles.caption}>
          {phaseStyle ? `${getSpokenPhaseName(photo.phase)} · ${photo.album}` : photo.album}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: spacing.xs },
  image: { aspectRatio: PHOTO_ASPECT_RATIO },
  selectionBar: {
    width: 36,
    height: 3,
    marginVertical: 2,
    borderRadius: radii.pill,
    alignSelf: 'center',
  },
  details: { justifyContent: 'center', paddingHorizontal: spacing.md },
  caption: { flexShrink: 1 },
});
