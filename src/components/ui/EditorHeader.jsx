import { Button } from './Button';
import { StackHeader } from './StackHeader';

/** The `StackHeader` of a form. */
export function EditorHeader({ isSaveDisabled, onSave, ...props }) {
  return (
    <StackHeader
      backButton="close"
      action={<Button label="Save" isCompact isDisabled={isSaveDisabled} onPress={onSave} />}
      {...props}
    />
  );
}
