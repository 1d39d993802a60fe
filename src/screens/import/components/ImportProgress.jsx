import { AppText, Card, EmptyState, LinearProgress, Row } from '../../../components/ui';
import { ImportFrame } from './ImportFrame';

const STAGE_LABELS = {
  reading: 'Reading the file',
  checking: 'Checking each record',
  saving: 'Saving to this phone',
};

export function ImportProgress({ stage, fraction }) {
  const percent = Math.round(fraction * 100);
  return (
    <ImportFrame>
      <EmptyState
        icon="document-text"
        title={stage === 'saving' ? 'Adding your records' : 'Looking through your file'}
        message="Years of history can take a little while. Keep Phasewell open."
      />
      <Card
        accessible
        role="progressbar"
        aria-label={STAGE_LABELS[stage]}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Row isSpread>
          <AppText variant="row">{STAGE_LABELS[stage]}</AppText>
          <AppText variant="label" color="muted" isTabular>{`${percent}%`}</AppText>
        </Row>
        <LinearProgress key={stage} fraction={fraction} />
      </Card>
    </ImportFrame>
  );
}
