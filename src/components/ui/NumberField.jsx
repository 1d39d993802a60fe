import { AppText } from './AppText';
import { TextField } from './TextField';

/** A `TextField` with a numeric keypad. Its value is the typed text; see `createNumberSchema`. */
export function NumberField({ unit, isInteger = false, ...props }) {
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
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
