import { StyleSheet, View } from 'react-native';
import { AppText, ListGroup, OverlineHeading } from '../../../components/ui';
import { spacing } from '../../../constants/layout';

/** A `ListGroup` under a small heading, with an optional `footnote`. */
export function TitledGroup({ title, footnote, children }) {
  return (
    <View style={styles.group}>
      <OverlineHeading>{title}</OverlineHeading>
      <ListGroup>{children}</ListGroup>
      {footnote && (
        <AppText variant="caption" color="muted">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.xs, gap: spacing.sm },
});
