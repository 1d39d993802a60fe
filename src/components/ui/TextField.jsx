import { useContext, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { spacing } from '../../constants/layout';
import { MAX_FONT_SCALE, typography } from '../../constants/typography';
import { usePalette } from '../../hooks/usePalette';
import { FieldFrame, useFieldBoxStyle } from './FieldFrame';
import { RevealInputContext } from './FormScrollView';
import { Row } from './Row';

/** `onChange` receives the text. Other props, `ref` included, go to the TextInput. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  isErrorTextHidden = false,
  hint,
  leading,
  trailing,
  isDisabled = false,
  onChange,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const revealFocusedInput = useContext(RevealInputContext);
  const boxStyle = useFieldBoxStyle({ error, isFocused, isDisabled });

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame
      label={isLabelHidden ? null : label}
      error={isErrorTextHidden ? null : error}
      hint={hint}
      style={style}
    >
      <Row style={boxStyle}>
        {leading}
        <TextInput
          aria-label={label}
          aria-disabled={isDisabled}
          editable={!isDisabled}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          onLayout={props.multiline ? revealFocusedInput : undefined}
          placeholderTextColor={palette.muted}
          cursorColor={palette.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            { color: palette.text },
            props.multiline && styles.multiline,
            props.multiline && !isDisabled && styles.editableMultiline,
            inputStyle,
          ]}
          {...props}
        />
        {trailing}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
  },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
  // The whole input fits above the keyboard, and keeps its cursor visible by scrolling itself.
  editableMultiline: { maxHeight: 220 },
});
