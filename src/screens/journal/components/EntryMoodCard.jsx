import { useMemo } from 'react';
import { MoodPicker } from '../../../components/journal/MoodPicker';
import { PhaseChip } from '../../../components/PhaseChip';
import { AppText, Card, FieldError, Row } from '../../../components/ui';
import { getCycleStatus } from '../../../domain/cycle/phase';
import { useCycleOverview } from '../../../hooks/useCycleOverview';

export function EntryMoodCard({ values, errors, isDisabled, onChange }) {
  const { cycles, profile } = useCycleOverview();
  const { date } = values;
  const status = useMemo(() => getCycleStatus({ cycles, profile, date }), [cycles, profile, date]);

  return (
    <Card>
      <Row isSpread>
        <AppText variant="row" role="heading">
          How do you feel?
        </AppText>
        <PhaseChip phase={status?.phase} />
      </Row>
      <MoodPicker
        value={values.mood}
        isDisabled={isDisabled}
        onChange={(mood) => onChange({ mood })}
      />
      <FieldError message={errors.mood} />
    </Card>
  );
}
