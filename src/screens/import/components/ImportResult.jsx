import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';
import { AdditionsCard } from './AdditionsCard';
import { ImportFrame } from './ImportFrame';

export function ImportResult({ plan }) {
  const navigation = useNavigation();
  const isOnboarded = useAppStore((state) => state.profile.onboardingDone);

  const footer = isOnboarded ? (
    <>
      <Button label="Done" onPress={() => navigation.popTo('Account')} />
      {plan.additions.photos.length > 0 && (
        <Button
          label="Restore photos"
          variant="text"
          isCompact
          onPress={() => navigation.navigate('PhotoRestore')}
        />
      )}
    </>
  ) : (
    <Button
      label="Continue"
      onPress={() => navigation.popTo('Welcome', { completedAction: 'import' })}
    />
  );

  return (
    <ImportFrame footer={footer}>
      <EmptyState
        icon="checkmark"
        color="success"
        title="Import complete"
        message="Your history is saved on this phone."
      />
      <AdditionsCard title="Added" plan={plan} />
    </ImportFrame>
  );
}
