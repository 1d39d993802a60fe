import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Row';

/** Key numbers side by side. `statistics` are `{ label, value, unit }`. */
export function StatisticRow({ statistics }) {
  return (
    <Row gap="md" isWrapping>
      {statistics.map(({ label, value, unit }) => (
        <View key={label} accessible style={styles.statistic}>
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <AppText variant="section">
            {value}
            {unit && <AppText variant="caption" color="muted">{` ${unit}`}</AppText>}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1 },
});
