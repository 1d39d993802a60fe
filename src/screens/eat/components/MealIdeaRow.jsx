import { StyleSheet, View } from 'react-native';
import { Button, ListRow, Row } from '../../../components/ui';
import { PHASE_STYLES } from '../../../constants/phases';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { useRowLayout } from '../hooks/useRowLayout';
import { DIET_STYLES, formatMacros, formatSpokenMacros, MEAL_TYPE_STYLES } from '../mealText';

export function MealIdeaRow({ idea, onOpen, onLog }) {
  const isReadOnly = useIsReadOnly();
  const { hasIcon, hasTrailing } = useRowLayout();
  const { label } = MEAL_TYPE_STYLES[idea.type];

  return (
    <Row>
      <View style={styles.summary}>
        <ListRow
          aria-label={`${idea.name}, ${label} recipe, ${formatSpokenMacros(idea)}`}
          icon={hasIcon && DIET_STYLES[idea.diet].icon}
          iconColor={PHASE_STYLES[idea.phase].color}
          title={idea.name}
          subtitle={`${label} · ${formatMacros(idea)}`}
          onPress={() => onOpen(idea)}
        />
      </View>
      {hasTrailing && (
        <Button
          label="Log this"
          aria-label={`Log this: ${idea.name}`}
          variant="text"
          isCompact
          isDisabled={isReadOnly}
          onPress={() => onLog(idea)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
