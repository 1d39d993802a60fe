import { AppText } from './AppText';
import { TextField } from './TextField';

// An iOS number pad has no Return key. React Native adds a button for `returnKeyType`, but not to
// the first inputs that mount after launch, unless they have a label for it.
const RETURN_KEY_LABELS = { done: 'Done', next: 'Next' };

/** A `TextField` with a numeric keypad. Its value is the typed text; see `createNumberSchema`. */
export function NumberField({ unit, isInteger = false, returnKeyType = 'done', ...props }) {
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      returnKeyType={returnKeyType}
      inputAccessoryViewButtonLabel={RETURN_KEY_LABELS[returnKeyType]}
      selectTextOnFocus
      trailing={
        unit && (
          <AppText variant="caption" color="muted">
            {unit}
          </AppText>
        )
      }
      {...props}
    />
  );
}
