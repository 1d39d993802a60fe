import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MacroProgress } from '../../../components/meals/MacroProgress';
import { AppText, Card, CircularProgress, Row, Touchable } from '../../../components/ui';
import { sizes, spacing } from '../../../constants/layout';
import { GRAPHIC_MAX_FONT_SCALE } from '../../../constants/typography';
import { useAppStore } from '../../../context/StoreContext';
import { formatNumber } from '../../../domain/numbers';

function CalorieRing({ calories, target }) {
  const difference = formatNumber(Math.abs(target - calories));
  const relation = calories > target ? 'above' : 'left';
  return (
    <View accessible aria-label={`${difference} kcal ${relation}`}>
      <CircularProgress fraction={calories / target}>
        <AppText variant="row" maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}>
          {difference}
        </AppText>
        <AppText variant="small" color="muted" maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}>
          {relation}
        </AppText>
      </CircularProgress>
    </View>
  );
}

/** A day's `totals` against the targets. A total above its target keeps the same colors. */
export function DailyTotalsCard({ totals }) {
  const navigation = useNavigation();
  const target = useAppStore((state) => state.profile.calorieTarget);
  const caloriesText = formatNumber(totals.calories);
  const targetText = `of ${formatNumber(target)} kcal`;

  return (
    <Card>
      <Row>
        <View style={styles.calories}>
          <View accessible aria-label={`Calories: ${caloriesText} ${targetText}`}>
            <AppText variant="overline" color="muted">
              Calories
            </AppText>
            <AppText variant="display">{caloriesText}</AppText>
          </View>
          <Touchable
            aria-label="Edit targets"
            onPress={() => navigation.navigate('Profile')}
            style={styles.targetLink}
          >
            <AppText color="muted">
              {`${targetText} · `}
              <AppText variant="label" color="primary">
                Edit
              </AppText>
            </AppText>
          </Touchable>
        </View>
        <CalorieRing calories={totals.calories} target={target} />
      </Row>
      <MacroProgress totals={totals} />
    </Card>
  );
}

const styles = StyleSheet.create({
  calories: { flex: 1, alignItems: 'flex-start' },
  targetLink: { minHeight: sizes.touchTarget, paddingTop: spacing.xxl, marginTop: -spacing.xxl },
});
