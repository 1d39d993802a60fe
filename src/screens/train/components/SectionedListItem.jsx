import { StyleSheet } from 'react-native';
import { AppText, ListGroupItem } from '../../../components/ui';
import { spacing } from '../../../constants/layout';

/** A `ListGroupItem` that shows its section's `title` above the first row. */
export function SectionedListItem({ title, ...props }) {
  return (
    <>
      {props.isFirst && (
        <AppText variant="overline" color="muted" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      <ListGroupItem {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
