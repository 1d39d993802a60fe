import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { GramFields } from '../../components/meals/GramFields';
import { MACRO_STYLES } from '../../components/meals/macroStyles';
import {
  AppText,
  Card,
  EditorHeader,
  FormField,
  NumberField,
  OverlineHeading,
  Row,
  Screen,
  SegmentedControl,
  Stepper,
} from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useActions, useAppStore } from '../../context/StoreContext';
import {
  CYCLE_LENGTH_RANGE,
  PERIOD_LENGTH_RANGE,
  profileSettingsSchema,
} from '../../domain/profile';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useScaledWidth } from '../../hooks/useScaledWidth';

const MIN_TITLE_WIDTH = 80;

const LENGTH_FIELDS = [
  { name: 'avgCycleLength', title: 'Cycle length', label: 'cycle length', ...CYCLE_LENGTH_RANGE },
  {
    name: 'avgPeriodLength',
    title: 'Period length',
    label: 'period length',
    ...PERIOD_LENGTH_RANGE,
  },
];

const GRAM_FIELDS = MACRO_STYLES.map(({ targetField, label }) => ({ name: targetField, label }));

const WEIGHT_UNIT_OPTIONS = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
];

function buildDefaultValues(profile) {
  return {
    avgCycleLength: profile.avgCycleLength,
    avgPeriodLength: profile.avgPeriodLength,
    weightUnit: profile.weightUnit,
    calorieTarget: String(profile.calorieTarget),
    proteinTarget: String(profile.proteinTarget),
    carbsTarget: String(profile.carbsTarget),
    fatTarget: String(profile.fatTarget),
  };
}

function SettingsCard({ title, hint, children }) {
  return (
    <Card>
      <OverlineHeading>{title}</OverlineHeading>
      {children}
      <AppText variant="caption" color="muted">
        {hint}
      </AppText>
    </Card>
  );
}

export function ProfileScreen() {
  const profile = useAppStore((state) => state.profile);
  const { saveProfileSettings } = useActions();
  const { haptics } = useServices();
  const titleWidth = useScaledWidth(MIN_TITLE_WIDTH);
  const runAction = useActionRunner();
  const form = useForm({
    defaultValues: buildDefaultValues(profile),
    resolver: yupResolver(profileSettingsSchema),
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  function submitSettings(settings) {
    saveProfileSettings(settings);
    haptics.playSuccess();
    leaveScreen();
  }

  const handleSave = form.handleSubmit((settings) => runAction(() => submitSettings(settings)));

  return (
    <Screen header={<EditorHeader title="Profile" backButton="back" onSave={handleSave} />}>
      <SettingsCard
        title="Daily targets"
        hint="These are starting values. Change them to suit you."
      >
        <FormField
          form={form}
          name="calorieTarget"
          nextName="proteinTarget"
          component={NumberField}
          label="Calories"
          unit="kcal"
          isInteger
        />
        <GramFields form={form} fields={GRAM_FIELDS} isInteger />
      </SettingsCard>
      <SettingsCard
        title="Your typical cycle"
        hint="Cycle length is used until you’ve logged a full cycle. Period length is used while a period has no end."
      >
        {LENGTH_FIELDS.map(({ title, ...field }) => (
          <Row key={field.name} isSpread>
            <AppText variant="row" style={[styles.lengthTitle, { minWidth: titleWidth }]}>
              {title}
            </AppText>
            <FormField form={form} component={Stepper} unit="days" {...field} />
          </Row>
        ))}
      </SettingsCard>
      <SettingsCard
        title="Weight unit"
        hint="Used for totals and new sets. Logged sets keep the unit you typed."
      >
        <FormField
          form={form}
          name="weightUnit"
          component={SegmentedControl}
          label="Weight unit"
          options={WEIGHT_UNIT_OPTIONS}
        />
      </SettingsCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lengthTitle: { flex: 1 },
});
