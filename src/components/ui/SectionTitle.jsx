import { StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../constants/layout';
import { AppText } from './AppText';
import { Row } from './Row';

const MIN_TITLE_WIDTH = 80;

export function SectionTitle({ title, trailing }) {
  const flexBasis = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row isWrapping style={styles.row}>
      <AppText variant="section" role="heading" style={[styles.title, { flexBasis }]}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
    rowGap: 0,
    alignContent: 'center',
  },
  title: { flexGrow: 1 },
});
