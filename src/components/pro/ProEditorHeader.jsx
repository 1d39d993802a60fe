import { useIsReadOnly } from '../../hooks/useAccessLevel';
import { Button, StackHeader } from '../ui';

/** The `StackHeader` of a Pro record's form. Save is disabled without Pro. */
export function ProEditorHeader({ onSave, ...props }) {
  const isReadOnly = useIsReadOnly();
  return (
    <StackHeader
      backButton="close"
      action={<Button label="Save" isCompact isDisabled={isReadOnly} onPress={onSave} />}
      {...props}
    />
  );
}
