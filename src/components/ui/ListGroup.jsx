import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/layout';
import { usePalette } from '../../hooks/usePalette';

/** One row's part of a group's card, for virtualized lists, which cannot wrap their rows. */
export function ListGroupItem({ isFirst, isLast, children }) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: palette.card, borderColor: palette.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <View style={[styles.divider, { backgroundColor: palette.border }]} />}
      {children}
    </View>
  );
}

/** A card of rows with a divider between each two children. */
export function ListGroup({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: 14, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1 },
});
