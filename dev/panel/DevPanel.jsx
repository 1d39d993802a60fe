import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  AppText,
  Button,
  Card,
  Chip,
  Icon,
  Row,
  SectionTitle,
  Touchable,
} from '../../src/components/ui';
import { radii, sizes, spacing } from '../../src/constants/layout';
import { toLocalDate, toLocalTime } from '../../src/domain/dates';
import { usePalette } from '../../src/hooks/usePalette';
import { SCENARIOS } from '../scenarios/scenarios';

const HOUR_MS = 60 * 60 * 1000;
const CLOCK_STEP_HOURS = {
  '−1 day': -24,
  '+1 hour': 1,
  '+1 day': 24,
  '+7 days': 168,
  '+28 days': 672,
};

function ChipGroup({ title, children }) {
  return (
    <Card>
      <AppText variant="label" color="muted">
        {title}
      </AppText>
      <Row gap="xs" isWrapping>
        {children}
      </Row>
    </Card>
  );
}

function PanelContent({ controller, onClose }) {
  const { modes } = useStore(controller.store);
  const { clock } = controller.services;
  const now = clock.getNow();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <SectionTitle
        title="Dev panel"
        trailing={<Button label="Done" variant="text" isCompact onPress={onClose} />}
      />
      <ChipGroup title="Scenario (replaces all data)">
        {Object.entries(SCENARIOS).map(([name, { label }]) => (
          <Chip
            key={name}
            label={label}
            onPress={() => controller.loadScenario(name).then(onClose)}
          />
        ))}
      </ChipGroup>
      <ChipGroup title={`Clock: ${toLocalDate(now)} ${toLocalTime(now)}`}>
        {Object.entries(CLOCK_STEP_HOURS).map(([label, hours]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => controller.setClockOffset(clock.getOffsetMs() + hours * HOUR_MS)}
          />
        ))}
        <Chip label="Real time" onPress={() => controller.setClockOffset(0)} />
      </ChipGroup>
      {controller.switchableServices.map(([name, service]) => (
        <ChipGroup key={name} title={name}>
          {service.modes.map((mode) => (
            <Chip
              key={mode}
              label={mode}
              isSelected={mode === (modes[name] ?? service.modes[0])}
              onPress={() => controller.setMode(name, mode)}
            />
          ))}
        </ChipGroup>
      ))}
      <Button
        label="Relaunch app"
        variant="secondary"
        onPress={() => controller.relaunchApp().then(onClose)}
      />
    </ScrollView>
  );
}

/** A handle at the left edge of the screen that opens the scenarios, the clock and the fakes. */
export function DevPanel({ controller }) {
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);

  if (isOpen) {
    return (
      <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.page }]}>
        <PanelContent controller={controller} onClose={() => setIsOpen(false)} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label="Dev panel"
      hitSlop={spacing.sm}
      onPress={() => setIsOpen(true)}
      style={[styles.handle, { backgroundColor: palette.muted }]}
    >
      <Icon name="construct" size={10} color="page" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingVertical: 56, gap: spacing.md },
  handle: {
    position: 'absolute',
    left: 0,
    top: '45%',
    width: 14,
    height: sizes.touchTarget,
    borderTopRightRadius: radii.field,
    borderBottomRightRadius: radii.field,
    justifyContent: 'center',
    opacity: 0.5,
  },
});
