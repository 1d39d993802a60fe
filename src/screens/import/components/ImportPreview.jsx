import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner, Button, FieldError, ListGroup, ListRow } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { AdditionsCard } from './AdditionsCard';
import { ImportFrame } from './ImportFrame';
import { SkippedCard } from './SkippedCard';
import { WeightUnitCard } from './WeightUnitCard';

const PRO_PROMPTS = {
  onboarded: {
    message: 'Nothing has been added yet. With Pro, you can import this file straight away.',
    label: 'See Pro plans',
    openScreen: (navigation) => navigation.navigate('Paywall', { shouldGoBack: true }),
  },
  onboarding: {
    message: 'Come back after set-up: get Pro, then choose Import data in Account.',
    label: 'Continue set-up',
    openScreen: (navigation) => navigation.popTo('Welcome'),
  },
};

export function ImportPreview({ flow }) {
  const { preview, errorMessage, weightUnit, setWeightUnit, chooseFile, confirmImport } = flow;
  const { name, file, plan } = preview;
  const navigation = useNavigation();
  const isOnboarded = useAppStore((state) => state.profile.onboardingDone);
  const isLocked = useIsReadOnly() && plan.needsPro;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasAdditions =
    plan.profile !== null || Object.values(plan.additions).some((records) => records.length > 0);
  const canImport = hasAdditions && !isLocked;
  const isUnitMissing = file.assumedUnit !== null && weightUnit === null;
  const proPrompt = isOnboarded ? PRO_PROMPTS.onboarded : PRO_PROMPTS.onboarding;

  function submitImport() {
    setIsSubmitted(true);
    if (!isUnitMissing) {
      confirmImport();
    }
  }

  const footer = (
    <>
      {isSubmitted && isUnitMissing && <FieldError message="Choose kg or lb first." />}
      {canImport && <Button label="Import" onPress={submitImport} />}
      {isLocked && (
        <Button label={proPrompt.label} onPress={() => proPrompt.openScreen(navigation)} />
      )}
      <Button
        label="Choose another file"
        variant={hasAdditions ? 'text' : 'primary'}
        isCompact={hasAdditions}
        onPress={chooseFile}
      />
    </>
  );

  return (
    <ImportFrame errorMessage={errorMessage} footer={footer}>
      <ListGroup>
        <ListRow
          icon="document-text"
          title={`From ${file.source}`}
          subtitle={name}
          subtitleLineCount={2}
        />
      </ListGroup>
      {isLocked && (
        <Banner tone="pro" title="Importing workouts needs Pro" message={proPrompt.message} />
      )}
      {canImport && file.assumedUnit && (
        <WeightUnitCard source={file.source} value={weightUnit} onChange={setWeightUnit} />
      )}
      {hasAdditions ? (
        <AdditionsCard title="To be added" plan={plan} />
      ) : (
        <Banner title="Nothing new to import" message="This file has no records to add." />
      )}
      {plan.skipped.length > 0 && <SkippedCard entries={plan.skipped} />}
    </ImportFrame>
  );
}
