import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

/** Changes `value` by `step` within `min` and `max`. `label` names it for a screen reader. */
export function Stepper({
  label,
  value,
  unit,
  min,
  max,
  step = 1,
  isLarge = false,
  isDisabled = false,
  onChange,
}) {
  const valueText = `${value} ${unit}`;
  useAnnouncement(valueText, { isSilentOnMount: true });

  return (
    <Row gap={isLarge ? 'xxl' : 'xs'} style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        isDisabled={isDisabled || value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <View accessible aria-label={valueText} style={styles.value}>
        <AppText variant={isLarge ? 'display' : 'section'} isTabular>
          {value}
        </AppText>
        <AppText variant={isLarge ? 'body' : 'small'} color="muted">
          {unit}
        </AppText>
      </View>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        isDisabled={isDisabled || value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { justifyContent: 'center' },
  value: { minWidth: 48, alignItems: 'center' },
});
