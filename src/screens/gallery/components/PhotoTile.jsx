import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row, Touchable } from '../../../components/ui';
import { radii, spacing } from '../../../constants/layout';
import { applyOpacity } from '../../../constants/palettes';
import { GRAPHIC_MAX_FONT_SCALE } from '../../../constants/typography';
import { formatShortDate } from '../../../domain/dateFormats';
import { usePalette } from '../../../hooks/usePalette';
import { describePhoto, UPLOAD_STATE_STYLES } from '../photoText';
import { PhotoImage } from './PhotoImage';

function TileBadge({ icon, label, isError = false, style }) {
  const palette = usePalette();
  const backgroundColor = isError ? palette.danger : applyOpacity(palette.media, 0.62);
  const color = isError ? 'onPrimary' : 'onMedia';
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      {label && (
        <AppText
          variant="tag"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
          style={styles.badgeLabel}
        >
          {label}
        </AppText>
      )}
    </Row>
  );
}

export const PhotoTile = memo(function PhotoTile({ photo, filter }) {
  const navigation = useNavigation();
  const palette = usePalette();
  const { id, localPath, takenAt, uploadState } = photo;
  const { icon, label } = UPLOAD_STATE_STYLES[uploadState];

  return (
    <Touchable
      aria-label={`${describePhoto(photo)}, ${localPath ? label : 'Not on this phone'}`}
      onPress={() => navigation.navigate('PhotoDetail', { photoId: id, filter })}
      style={[styles.tile, { backgroundColor: palette.border }]}
    >
      {localPath ? (
        <PhotoImage localPath={localPath} isCropped />
      ) : (
        <View style={styles.placeholder}>
          <Icon name="cloud-download-outline" size={26} color="muted" />
          <AppText variant="tag" color="muted" maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}>
            Restore
          </AppText>
        </View>
      )}
      {uploadState !== 'none' && (
        <TileBadge
          icon={icon}
          label={uploadState === 'uploaded' ? null : label}
          isError={uploadState === 'failed'}
          style={styles.uploadBadge}
        />
      )}
      <TileBadge label={formatShortDate(takenAt)} style={styles.dateBadge} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radii.field, overflow: 'hidden' },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    maxWidth: '90%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  badgeLabel: { flexShrink: 1 },
  uploadBadge: { top: 5, right: 5 },
  dateBadge: { bottom: 5, left: 5 },
});
