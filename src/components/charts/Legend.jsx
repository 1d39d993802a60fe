import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { GRAPHIC_MAX_FONT_SCALE } from '../../constants/typography';
import { AppText, Icon, Row } from '../ui';

/** Explains the colors of a chart or calendar. `entries` are `{ label, icon, color }`. */
export function Legend({ entries }) {
  return (
    <Row isWrapping aria-hidden style={styles.legend}>
      {entries.map(({ label, icon, color }) => (
        <Row key={label} gap="xs">
          <Icon name={icon} size={13} color={color} />
          <AppText variant="small" color="muted" maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}>
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', rowGap: spacing.xs },
});
