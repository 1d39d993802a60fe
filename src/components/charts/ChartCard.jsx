import { StyleSheet, View } from 'react-native';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { AppText, Card, OverlineHeading, Row } from '../ui';

const MIN_HEADING_WIDTH = 80;

/** A label, an optional headline `figure` with its `unit`, a chart, then a `caption`. */
export function ChartCard({ label, figure, unit, trailing, caption, children }) {
  const headingWidth = useScaledWidth(MIN_HEADING_WIDTH);
  return (
    <Card>
      <Row isWrapping>
        <View style={[styles.heading, { flexBasis: headingWidth }]}>
          <OverlineHeading>{label}</OverlineHeading>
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
      {caption && <AppText color="muted">{caption}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1 },
  unit: { letterSpacing: 0 },
});
