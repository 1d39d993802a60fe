import { AppText, BottomSheet, Button, MarkdownText } from '../../../components/ui';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { DIET_STYLES, MEAL_TYPE_STYLES } from '../mealText';
import { NutritionSummary } from './NutritionSummary';

function buildRecipeMarkdown({ ingredients, method }) {
  return [
    '### Ingredients',
    ...ingredients.map(({ text }) => `- ${text}`),
    '### Method',
    ...method.map((step, index) => `${index + 1}. ${step}`),
  ].join('\n');
}

export function MealIdeaSheet({ idea, onLog, onClose }) {
  const isReadOnly = useIsReadOnly();
  return (
    <BottomSheet
      title={idea.name}
      subtitle={`${MEAL_TYPE_STYLES[idea.type].label} · ${DIET_STYLES[idea.diet].label} · Serves 1`}
      footer={<Button label="Log this" isDisabled={isReadOnly} onPress={onLog} />}
      onClose={onClose}
    >
      <AppText color="muted">{idea.description}</AppText>
      <NutritionSummary macros={idea} />
      <MarkdownText>{buildRecipeMarkdown(idea)}</MarkdownText>
    </BottomSheet>
  );
}
