import { useState } from 'react';
import { InsightRow } from '../../../components/guidance/InsightRow';
import { PhaseTabs } from '../../../components/guidance/PhaseTabs';
import { AppText, Button, ListGroup } from '../../../components/ui';
import { PHASE_STYLES } from '../../../constants/phases';
import { getContentPhase, PHASES } from '../../../domain/cycle/phase';
import { listFeaturedCards, listPhaseCards } from '../../../domain/guidance/insightCards';
import { useCycleOverview } from '../../../hooks/useCycleOverview';

const PHASE_DESCRIPTIONS = {
  menstrual: 'The days of your period.',
  follicular: 'The days after your period.',
  ovulatory: 'The days around your estimated ovulation.',
  luteal: 'The days before your next period.',
};

function describePhase(phase, currentPhase) {
  if (phase !== getContentPhase(currentPhase)) {
    return PHASE_DESCRIPTIONS[phase];
  }
  return currentPhase === 'late'
    ? 'Luteal guidance carries on until your period starts.'
    : `${PHASE_DESCRIPTIONS[phase]} You’re here now.`;
}

export function PhaseGuidance() {
  const { status, today } = useCycleOverview();
  const [selectedPhase, setSelectedPhase] = useState(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const phase = selectedPhase ?? getContentPhase(status?.phase) ?? PHASES[0];
  const { color, textColor } = PHASE_STYLES[phase];
  const allCards = listPhaseCards(phase);
  const visibleCards = isExpanded ? allCards : listFeaturedCards(phase, today);

  return (
    <>
      <PhaseTabs value={phase} onChange={setSelectedPhase} />
      <AppText variant="caption" color="muted">
        {describePhase(phase, status?.phase)}
      </AppText>
      <ListGroup>
        {visibleCards.map((card) => (
          <InsightRow key={card.id} card={card} color={color} textColor={textColor} />
        ))}
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${allCards.length}`}
          variant="text"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListGroup>
    </>
  );
}
