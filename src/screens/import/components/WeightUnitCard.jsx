import { AppText, Card, SegmentedControl } from '../../../components/ui';
import { WEIGHT_UNITS } from '../../../domain/profile';

const UNIT_OPTIONS = WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }));

export function WeightUnitCard({ source, value, onChange }) {
  return (
    <Card>
      <AppText variant="row" role="heading">{`Which unit did you use in ${source}?`}</AppText>
      <SegmentedControl
        label="Weight unit"
        options={UNIT_OPTIONS}
        value={value}
        onChange={onChange}
      />
      <AppText variant="caption" color="muted">
        The file has weights but doesn’t say which unit they’re in.
      </AppText>
    </Card>
  );
}
