import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../components/ui';
import { spacing } from '../../constants/layout';
import { GRAPHIC_MAX_FONT_SCALE } from '../../constants/typography';
import { useAppStore } from '../../context/StoreContext';
import { findRecord } from '../../domain/monthlyRecords';
import { formatTimeBetween, hasSamePhase, suggestComparison } from '../../domain/photos/comparison';
import { listViewablePhotos, matchesFilter } from '../../domain/photos/photo';
import { ComparePane } from './components/ComparePane';
import { Filmstrip } from './components/Filmstrip';
import { MediaChip } from './components/MediaChip';
import { MediaScreen } from './components/MediaScreen';

const SIDE_NAMES = ['left', 'right'];

function createInitialPair(photos, photoId) {
  const photo = findRecord(photos, photoId);
  const suggestion = suggestComparison(photos, photo);
  return suggestion.takenAt > photo.takenAt ? [photo, suggestion] : [suggestion, photo];
}

function describeMatch(left, right) {
  if (hasSamePhase(left, right)) {
    return left.album === right.album
      ? 'Same album and phase, so like with like.'
      : 'Same phase, different albums.';
  }
  return 'Bodies change across a cycle, so photos from the same phase compare best.';
}

/** Opens on the photo `photoId` and a suggested one. At least two photos must have a file. */
export function PhotoCompareScreen({ route }) {
  const { photoId } = route.params;
  const photos = useAppStore((state) => state.photos);
  const [pair, setPair] = useState(() => createInitialPair(photos, photoId));
  const [selectedIndex, setSelectedIndex] = useState(pair.findIndex(({ id }) => id !== photoId));
  const [isFiltered, setIsFiltered] = useState(false);
  const [left, right] = pair;
  const otherPhoto = pair[1 - selectedIndex];
  const candidates = listViewablePhotos(photos).filter(
    (photo) => !isFiltered || matchesFilter(photo, otherPhoto),
  );

  function swapPhotos() {
    setPair([right, left]);
  }

  function selectPhoto(photo) {
    if (photo.id === otherPhoto.id) {
      swapPhotos();
    } else {
      setPair(selectedIndex === 0 ? [photo, right] : [left, photo]);
    }
  }

  return (
    <MediaScreen
      title="Compare"
      actions={<MediaChip icon="swap-horizontal" label="Swap" onPress={swapPhotos} />}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View accessible style={styles.text}>
          <AppText variant="section" color="onMedia" align="center" aria-live="polite">
            {formatTimeBetween(left.takenAt, right.takenAt)}
          </AppText>
          <AppText variant="caption" color="onMedia" align="center" style={styles.secondary}>
            {describeMatch(left, right)}
          </AppText>
        </View>
        <View style={styles.panes}>
          {SIDE_NAMES.map((sideName, index) => (
            <ComparePane
              key={sideName}
              photo={pair[index]}
              sideName={sideName}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </View>
      </ScrollView>
      <Row style={styles.toolbar}>
        <AppText
          variant="caption"
          color="onMedia"
          maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
          style={[styles.hint, styles.secondary]}
        >
          {`Choose the ${SIDE_NAMES[selectedIndex]} photo,\nor tap the other side.`}
        </AppText>
        <MediaChip
          icon="funnel-outline"
          label="Matches"
          aria-label="Matches: same album and phase"
          isSelected={isFiltered}
          onPress={() => setIsFiltered(!isFiltered)}
        />
      </Row>
      <Filmstrip
        // A new key scrolls a different list to its selected photo.
        key={isFiltered ? otherPhoto.id : 'all'}
        photos={candidates}
        selectedId={pair[selectedIndex].id}
        onSelect={selectPhoto}
      />
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm, gap: spacing.md },
  panes: { flexDirection: 'row', gap: 2 },
  text: { paddingHorizontal: spacing.lg, gap: spacing.xs },
  toolbar: { paddingHorizontal: spacing.lg },
  hint: { flex: 1 },
  secondary: { opacity: 0.72 },
});
