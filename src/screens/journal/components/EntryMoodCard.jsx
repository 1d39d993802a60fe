import { memo } from 'react';
import { MoodPicker } from '../../../components/journal/MoodPicker';
import { PhaseChip } from '../../../components/PhaseChip';
import { AppText, Card, FieldError, Row } from '../../../components/ui';
import { getCycleStatus } from '../../../domain/cycle/phase';
import { useCycleOverview } from '../../../hooks/useCycleOverview';

export const EntryMoodCard = memo(function EntryMoodCard({
  date,
  mood,
  error,
  isDisabled,
  onChange,
}) {
  const { cycles, profile } = useCycleOverview();
  const status = getCycleStatus({ cycles, profile, date });

  return (
    <Card>
      <Row isSpread>
        <AppText variant="row" role="heading">
          How do you feel?
        </AppText>
        <PhaseChip phase={status?.phase} />
      </Row>
      <MoodPicker
        value={mood}
        isDisabled={isDisabled}
        onChange={(value) => onChange({ mood: value })}
      />
      <FieldError message={error} />
    </Card>
  );
});
