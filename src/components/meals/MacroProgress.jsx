import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useAppStore } from '../../context/StoreContext';
import { formatNumber } from '../../domain/numbers';
import { AppText, ColumnRow, LinearProgress } from '../ui';
import { MACRO_STYLES } from './macroStyles';

/** The protein, carbs and fat of `totals` against the profile's targets. */
export function MacroProgress({ totals }) {
  const profile = useAppStore((state) => state.profile);

  return (
    <ColumnRow minColumnWidth={72}>
      {MACRO_STYLES.map(({ field, targetField, label, color }) => {
        const total = formatNumber(totals[field]);
        const target = profile[targetField];
        return (
          <View
            key={field}
            accessible
            aria-label={`${label}: ${total} of ${target} grams`}
            style={styles.column}
          >
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
            <AppText variant="row" style={styles.value}>
              {total}
              <AppText variant="small" color="muted">{` /\u00a0${target}\u00a0g`}</AppText>
            </AppText>
            <LinearProgress fraction={totals[field] / target} color={color} />
          </View>
        );
      })}
    </ColumnRow>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  value: { flexGrow: 1, marginBottom: spacing.xs },
});
