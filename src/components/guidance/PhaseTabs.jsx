import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { getTint } from '../../constants/palettes';
import { getSpokenPhaseName, PHASE_STYLES } from '../../constants/phases';
import { GRAPHIC_MAX_FONT_SCALE } from '../../constants/typography';
import { PHASES } from '../../domain/cycle/phase';
import { usePalette } from '../../hooks/usePalette';
import { AppText, Icon, TabList, Touchable } from '../ui';

function PhaseTab({ phase, isSelected, onPress }) {
  const palette = usePalette();
  const { label, icon, color, textColor } = PHASE_STYLES[phase];
  const contentColor = isSelected ? textColor : 'muted';
  const colors = isSelected
    ? { backgroundColor: getTint(palette[color]), borderColor: palette[color] }
    : { backgroundColor: palette.card, borderColor: palette.border };

  return (
    <Touchable
      role="tab"
      aria-label={getSpokenPhaseName(phase)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, colors]}
    >
      <Icon name={icon} size={16} color={contentColor} />
      <AppText
        variant="tag"
        color={contentColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function PhaseTabs({ value, onChange }) {
  return (
    <TabList aria-label="Phase" style={styles.tabs}>
      {PHASES.map((phase) => (
        <PhaseTab
          key={phase}
          phase={phase}
          isSelected={phase === value}
          onPress={() => onChange(phase)}
        />
      ))}
    </TabList>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: spacing.sm },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
  },
});
