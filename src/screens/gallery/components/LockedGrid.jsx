import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui';
import { radii } from '../../../constants/layout';
import { applyOpacity } from '../../../constants/palettes';
import { addMonths, getMonth } from '../../../domain/dates';
import { usePalette } from '../../../hooks/usePalette';
import { useToday } from '../../../hooks/useToday';
import { GridRow } from './GridRow';

const COLORS_BY_ROW = [
  ['ovulatory', 'follicular', 'menstrual'],
  ['luteal', 'ovulatory', 'follicular'],
  ['luteal', 'follicular', 'menstrual'],
];

/** The grid's layout, which a free user sees dimmed under the offer. */
export function LockedGrid() {
  const palette = usePalette();
  const currentMonth = getMonth(useToday());

  const renderTile = (color) => (
    <View style={[styles.tile, { backgroundColor: applyOpacity(palette[color], 0.3) }]}>
      <Icon name="person" size={56} color={color} />
    </View>
  );

  return COLORS_BY_ROW.map((colors, rowIndex) => (
    <GridRow
      key={rowIndex}
      month={addMonths(currentMonth, -rowIndex)}
      renderCell={(columnIndex) => renderTile(colors[columnIndex])}
    />
  ));
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radii.field, alignItems: 'center', justifyContent: 'center' },
});
