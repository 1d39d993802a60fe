import { StyleSheet, View } from 'react-native';
import { PLAN_TEXT } from '../../../components/pro/subscriptionText';
import { AppText, Card, SelectionIcon, Skeleton } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { getTint } from '../../../constants/palettes';
import { calculateYearlySaving, PRODUCT_IDS } from '../../../domain/entitlement';
import { usePalette } from '../../../hooks/usePalette';

export function PlanOptionsSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading plans" style={styles.options}>
      {Object.values(PRODUCT_IDS).map((productId) => (
        <Card key={productId} style={styles.option}>
          <Skeleton width={24} height={24} />
          <View style={[styles.text, styles.skeletonText]}>
            <Skeleton width={72} height={14} />
            <Skeleton width={110} height={10} />
          </View>
          <Skeleton width={60} height={18} />
        </Card>
      ))}
    </View>
  );
}

export function PlanOptions({ plans, selectedPlan, onSelect }) {
  const palette = usePalette();
  const saving = calculateYearlySaving(plans);
  const selectedStyle = { backgroundColor: getTint(palette.primary), borderColor: palette.primary };

  return (
    <View role="radiogroup" aria-label="Plan" style={styles.options}>
      {plans.map((plan) => {
        const { title, interval } = PLAN_TEXT[plan.productId];
        const isSelected = plan === selectedPlan;
        const hasSaving = plan.productId === PRODUCT_IDS.yearly && saving > 0;
        return (
          <Card
            key={plan.productId}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(plan)}
            style={[styles.option, isSelected && selectedStyle]}
          >
            <SelectionIcon isSelected={isSelected} />
            <View style={styles.text}>
              <AppText variant="row">{title}</AppText>
              <AppText variant="caption" color="muted">
                {hasSaving ? `Save ${saving}%` : `Billed every ${interval}`}
              </AppText>
            </View>
            <AppText variant="section">{plan.price}</AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: {
    minHeight: 66,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  text: { flexGrow: 1, flexBasis: 130 },
  skeletonText: { gap: spacing.sm },
});
