import { StyleSheet } from 'react-native';
import { ListGroupItem, OverlineHeading } from '../../../components/ui';
import { spacing } from '../../../constants/layout';

/** A `ListGroupItem` that shows its section's `title` above the first row. */
export function SectionedListItem({ title, ...props }) {
  return (
    <>
      {props.isFirst && <OverlineHeading style={styles.title}>{title}</OverlineHeading>}
      <ListGroupItem {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
