import { StyleSheet, View } from 'react-native';
import { AppText, Card, Row } from '../ui';

/** A label, an optional headline `figure` with its `unit`, a chart, then one `sentence`. */
export function ChartCard({ label, figure, unit, trailing, sentence, children }) {
  return (
    <Card>
      <Row>
        <View style={styles.heading}>
          <AppText variant="overline" color="muted" role="heading">
            {label}
          </AppText>
          {figure && (
            <AppText variant="figure">
              {figure}
              {unit && (
                <AppText variant="caption" color="muted" style={styles.unit}>{` ${unit}`}</AppText>
              )}
            </AppText>
          )}
        </View>
        {trailing}
      </Row>
      {children}
      {sentence && <AppText color="muted">{sentence}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  unit: { letterSpacing: 0 },
});
