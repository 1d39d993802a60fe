import { StyleSheet, View } from 'react-native';
import { MACRO_STYLES } from '../../../components/meals/macroStyles';
import { radii } from '../../../constants/layout';
import { CALORIES_PER_GRAM } from '../../../domain/meals/macros';
import { usePalette } from '../../../hooks/usePalette';

const EMPTY_SEGMENTS = [{ color: 'inset', calories: 1 }];

/** A decorative bar divided by each macro's share of the calories. Null `macros` leave it empty. */
export function CalorieSplit({ macros }) {
  const palette = usePalette();
  const segments = MACRO_STYLES.filter(({ field }) => macros?.[field] > 0).map(
    ({ field, color }) => ({ color, calories: macros[field] * CALORIES_PER_GRAM[field] }),
  );

  return (
    <View aria-hidden style={styles.bar}>
      {(segments.length > 0 ? segments : EMPTY_SEGMENTS).map(({ color, calories }) => (
        <View
          key={color}
          style={[styles.segment, { flexGrow: calories, backgroundColor: palette[color] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 8, minWidth: 8, borderRadius: radii.pill },
});
