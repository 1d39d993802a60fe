import { StyleSheet } from 'react-native';
import { Icon, Touchable } from '../../../components/ui';
import { radii, sizes } from '../../../constants/layout';
import { usePalette } from '../../../hooks/usePalette';

export function SetCheckbox({ label, isChecked, ...props }) {
  const palette = usePalette();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={[styles.checkbox, { backgroundColor: isChecked ? palette.success : palette.inset }]}
      {...props}
    >
      <Icon name="checkmark" size={22} color={isChecked ? 'onPrimary' : 'muted'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    height: sizes.touchTarget,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
