import { useState } from 'react';
import { PhaseChip } from '../../../components/PhaseChip';
import { AppText, Chip, ListGroup, ScrollableRow, SectionTitle } from '../../../components/ui';
import { getContentPhase } from '../../../domain/cycle/phase';
import { MEAL_TYPES } from '../../../domain/meals/meal';
import { listMealIdeas } from '../../../domain/meals/mealIdeas';
import { useCycleOverview } from '../../../hooks/useCycleOverview';
import { MEAL_TYPE_STYLES } from '../mealText';
import { MealIdeaRow } from './MealIdeaRow';
import { MealIdeaSheet } from './MealIdeaSheet';

function getPhaseNote(phase) {
  if (phase === null) {
    return 'Ideas from every phase. Log a period to see the ones for yours.';
  }
  return phase === 'late' ? 'Luteal ideas stay here until your next period starts.' : null;
}

/** The meal ideas of today's phase, whichever day is selected. */
export function InspirationSection({ onLog }) {
  const phase = useCycleOverview().status?.phase ?? null;
  const [selectedType, setSelectedType] = useState(null);
  const [isVegetarian, setIsVegetarian] = useState(false);
  const [openIdea, setOpenIdea] = useState(null);
  const phaseNote = getPhaseNote(phase);

  function logOpenIdea() {
    setOpenIdea(null);
    onLog(openIdea);
  }

  return (
    <>
      <SectionTitle title="Inspiration" trailing={<PhaseChip phase={getContentPhase(phase)} />} />
      {phaseNote && (
        <AppText variant="caption" color="muted">
          {phaseNote}
        </AppText>
      )}
      <ScrollableRow>
        <Chip
          label="Vegetarian"
          icon="leaf-outline"
          isSelected={isVegetarian}
          onPress={() => setIsVegetarian(!isVegetarian)}
        />
        {MEAL_TYPES.map((type) => (
          <Chip
            key={type}
            label={MEAL_TYPE_STYLES[type].label}
            isSelected={type === selectedType}
            onPress={() => setSelectedType(type === selectedType ? null : type)}
          />
        ))}
      </ScrollableRow>
      <ListGroup>
        {listMealIdeas({ phase, type: selectedType, isVegetarian }).map((idea) => (
          <MealIdeaRow key={idea.id} idea={idea} onOpen={setOpenIdea} onLog={onLog} />
        ))}
      </ListGroup>
      {openIdea && (
        <MealIdeaSheet idea={openIdea} onLog={logOpenIdea} onClose={() => setOpenIdea(null)} />
      )}
    </>
  );
}
