import { StyleSheet, View } from 'react-native';
import { Chip, ScrollableRow } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { PHASE_STYLES } from '../../../constants/phases';
import { describeAlbum } from '../photoText';

/** `filter` is `{ album, phase }`, in which null matches every photo. */
export function GalleryFilters({ albums, filter, onChange }) {
  const renderChip = (fieldName, value, label, spokenLabel = label) => (
    <Chip
      key={value}
      label={label}
      aria-label={spokenLabel}
      isSelected={filter[fieldName] === value}
      onPress={() => onChange({ ...filter, [fieldName]: value })}
    />
  );

  return (
    <View style={styles.filters}>
      <ScrollableRow>
        {renderChip('album', null, 'All albums')}
        {albums.map((album) => renderChip('album', album, album, describeAlbum(album)))}
      </ScrollableRow>
      <ScrollableRow>
        {renderChip('phase', null, 'All phases')}
        {Object.entries(PHASE_STYLES).map(([phase, { label }]) =>
          renderChip('phase', phase, label),
        )}
      </ScrollableRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, paddingBottom: spacing.xs },
});
