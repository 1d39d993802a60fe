import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { formatMonth } from '../../../domain/dateFormats';
import { GRID_COLUMN_COUNT } from '../../../domain/photos/grid';
import { PHOTO_ASPECT_RATIO } from './PhotoImage';

const CELL_GAP = 6;

/** One row of equal cells, under the heading of `month` if that is given. */
export function GridRow({ month, headingAction, renderCell }) {
  return (
    <View>
      {month && (
        <View style={styles.heading}>
          <SectionTitle title={formatMonth(month)} trailing={headingAction} />
        </View>
      )}
      <View style={styles.cells}>
        {Array.from({ length: GRID_COLUMN_COUNT }, (_, columnIndex) => (
          <View key={columnIndex} style={styles.cell}>
            {renderCell(columnIndex)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm },
  cells: { flexDirection: 'row', gap: CELL_GAP, paddingBottom: CELL_GAP },
  cell: { flex: 1, aspectRatio: PHOTO_ASPECT_RATIO },
});
