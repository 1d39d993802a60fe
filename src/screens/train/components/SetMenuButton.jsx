import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, MenuSheet, Touchable } from '../../../components/ui';
import { sizes } from '../../../constants/layout';
import { getOtherUnit } from '../../../domain/workouts/volume';

/** The number of a set, which opens its menu. It also shows a unit that differs from the heading's. */
export function SetMenuButton({
  label,
  setNumber,
  unit,
  blockUnit,
  isDisabled,
  onChange,
  onDelete,
}) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const otherUnit = getOtherUnit(unit);
  const menuItems = [
    {
      label: `Change to ${otherUnit}`,
      icon: 'swap-horizontal',
      onPress: () => onChange({ unit: otherUnit }),
    },
    { label: 'Delete set', icon: 'trash', isDestructive: true, onPress: onDelete },
  ];

  return (
    <>
      <Touchable
        aria-label={`Options for ${label}`}
        isDisabled={isDisabled}
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      >
        <AppText variant="row" color={isDisabled ? 'text' : 'primary'} isTabular>
          {setNumber}
        </AppText>
        {unit !== blockUnit && (
          <AppText variant="tag" color="muted">
            {unit}
          </AppText>
        )}
      </Touchable>
      {isMenuOpen && (
        <MenuSheet title={label} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 1,
  },
});
