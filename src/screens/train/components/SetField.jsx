import { useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { radii, sizes } from '../../../constants/layout';
import { typography } from '../../../constants/typography';
import { formatRowValue } from '../../../domain/workouts/workoutFormats';
import { usePalette } from '../../../hooks/usePalette';

// Six characters must fit the narrowest column.
const MAX_FIELD_FONT_SCALE = 1.6;

// On Android a centered single-line input counts as scrollable, so a drag that starts on it would
// not scroll the workout.
const IS_MULTILINE = Platform.OS === 'android';

/** One number of a set row. A placeholder is also lighter in weight, so color is not the only cue. */
export function SetField({ label, value, placeholder, hasError, isDisabled, onChange, ...props }) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? palette.primary : palette.inset;
  const colors = {
    color: palette.text,
    backgroundColor: palette.inset,
    borderColor: hasError ? palette.danger : restingBorderColor,
  };

  return (
    <TextInput
      aria-label={label}
      aria-disabled={isDisabled}
      value={formatRowValue(value)}
      placeholder={formatRowValue(placeholder)}
      placeholderTextColor={palette.muted}
      cursorColor={palette.primary}
      editable={!isDisabled}
      multiline={IS_MULTILINE}
      submitBehavior="blurAndSubmit"
      selectTextOnFocus
      maxLength={7}
      maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.input, colors, value === '' && styles.empty]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    minHeight: sizes.touchTarget,
    padding: 0,
    borderRadius: radii.field,
    borderWidth: 1,
    fontFamily: typography.row.fontFamily,
    fontSize: 16,
    textAlign: 'center',
  },
  empty: { fontFamily: typography.body.fontFamily },
});
