import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/layout';
import { AppText } from './AppText';
import { Row } from './Row';

export function SectionTitle({ title, trailing }) {
  return (
    <Row style={styles.row}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, marginBottom: -spacing.sm },
  title: { flex: 1 },
});
