import { StyleSheet } from 'react-native';
import { formatNumber } from '../../domain/numbers';
import { AppText } from '../ui';

/** "1,166 kcal", with the number in the text `variant`. Null `calories` show a dash. */
export function CalorieText({ calories, variant = 'row' }) {
  return (
    <AppText variant={variant}>
      {calories === null ? '–' : formatNumber(calories)}
      <AppText variant="caption" color="muted" style={styles.unit}>
        {' kcal'}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  unit: { letterSpacing: 0 },
});
