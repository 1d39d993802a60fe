import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/ui';
import { sizes } from '../../../constants/layout';
import { useIsLargeText } from '../hooks/useIsLargeText';

/** Aligns one line of the set table. Large text omits `previous`, which the placeholders repeat. */
export function SetColumns({ number, previous, weight, reps, checkbox }) {
  const isLargeText = useIsLargeText();
  return (
    <Row style={styles.row}>
      <View style={styles.number}>{number}</View>
      {!isLargeText && <View style={styles.previous}>{previous}</View>}
      <View style={styles.weight}>{weight}</View>
      <View style={styles.reps}>{reps}</View>
      <View style={styles.checkbox}>{checkbox}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  number: { width: sizes.touchTarget, marginHorizontal: -6 },
  previous: { flex: 7 },
  weight: { flex: 6 },
  reps: { flex: 5 },
  checkbox: { width: sizes.touchTarget },
});
