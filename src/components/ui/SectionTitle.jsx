import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/layout';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { AppText } from './AppText';
import { Row } from './Row';

const MIN_TITLE_WIDTH = 80;

export function SectionTitle({ title, trailing }) {
  const flexBasis = useScaledWidth(MIN_TITLE_WIDTH);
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
