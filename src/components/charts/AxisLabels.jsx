import { StyleSheet, View } from 'react-native';
import { GRAPHIC_MAX_FONT_SCALE } from '../../constants/typography';
import { AppText } from '../ui';

const SPARSE_LABEL_WIDTH = 64;

function AxisText({ children }) {
  return (
    <AppText
      variant="small"
      color="muted"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
    >
      {children}
    </AppText>
  );
}

/**
 * Centers each `{ label, sublabel }` under its column of a chart of `width`. If some columns have
 * no label, the others may be wider than their column.
 */
export function AxisLabels({ columns, width }) {
  const isSparse = columns.some(({ label }) => !label);
  const labelWidth = isSparse ? SPARSE_LABEL_WIDTH : width / columns.length + 8;

  return (
    <View aria-hidden style={styles.axis}>
      {columns.map(({ label, sublabel }, index) => (
        <View key={index} style={styles.column}>
          {label && (
            <View style={{ width: labelWidth }}>
              <AxisText>{label}</AxisText>
              {sublabel && <AxisText>{sublabel}</AxisText>}
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
});
