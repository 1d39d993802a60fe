import { useForm } from 'react-hook-form';
import {
  AppText,
  Banner,
  Button,
  Card,
  FormField,
  Illustration,
  TextField,
} from '../../../components/ui';
import { useActions, useAppStore } from '../../../context/StoreContext';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';

// Leaves room for a separator around each of the code's 32 characters.
const MAX_CODE_TEXT_LENGTH = 100;

export function RestoreForm() {
  const { restoreFromCode, restorePreviousBackup } = useActions();
  const hasPreviousBackup = useAppStore((state) => state.hasPreviousBackup);
  const isShortScreen = useIsShortScreen();
  const runAction = useActionRunner();
  const form = useForm({ defaultValues: { code: '' } });
  const handleRestore = form.handleSubmit(({ code }) =>
    runAction(() => restoreFromCode(code), form.setError),
  );

  return (
    <>
      {hasPreviousBackup && (
        <Banner
          icon="cloud-done"
          title="Earlier backup found"
          message="This phone kept the code from before you reinstalled Phasewell. Delete all data would delete that backup too."
          action={{ label: 'Restore it', onPress: () => runAction(restorePreviousBackup) }}
        />
      )}
      {!hasPreviousBackup && !isShortScreen && <Illustration icon="cloud-download" />}
      <Card>
        <AppText>Enter the code from Backup details on the phone that took the photos.</AppText>
        <FormField
          form={form}
          name="code"
          component={TextField}
          label="Recovery code"
          hint="32 characters. Capitals and spaces don’t matter."
          maxLength={MAX_CODE_TEXT_LENGTH}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          multiline
          returnKeyType="go"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={handleRestore}
        />
        <Button label="Restore" isBusy={form.formState.isSubmitting} onPress={handleRestore} />
      </Card>
      <AppText variant="caption" color="muted" align="center">
        Restoring only adds photos. This phone keeps its own code for its own backup.
      </AppText>
    </>
  );
}
