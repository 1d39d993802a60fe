import { StyleSheet, View } from 'react-native';
import { PhaseChip } from '../../../components/PhaseChip';
import { IconTile, ListGroup, Row, Skeleton } from '../../../components/ui';
import { spacing } from '../../../constants/layout';

/** The layout of the history without content, shown under a free user's paywall overlay. */
export function HistorySkeleton() {
  return (
    <View style={styles.list}>
      <ListGroup>
        {['luteal', 'follicular', 'menstrual'].map((phase) => (
          <Row key={phase} gap="md" style={styles.row}>
            <IconTile icon="barbell" />
            <View style={styles.text}>
              <Skeleton width="60%" height={14} />
              <Skeleton width="90%" height={10} />
            </View>
            <PhaseChip phase={phase} />
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.md },
  row: { paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
