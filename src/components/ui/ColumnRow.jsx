import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { Row } from './Row';

/** Equal columns that wrap below `minColumnWidth`, which grows with the system's text size. */
export function ColumnRow({ minColumnWidth, children }) {
  const flexBasis = useScaledWidth(minColumnWidth);
  return (
    <Row gap="md" isWrapping style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.column, { flexBasis }]}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  column: { flexGrow: 1 },
});
