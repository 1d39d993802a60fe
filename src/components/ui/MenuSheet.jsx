import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';

/** A sheet of `items`, each `{ label, icon, isDestructive, isDisabled, onPress }`. */
export function MenuSheet({ title, items, onClose }) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View>
        {items.map(({ label, icon, isDestructive, isDisabled, onPress }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            iconColor={isDestructive ? 'danger' : 'primary'}
            titleColor={isDestructive ? 'danger' : 'text'}
            isDisabled={isDisabled}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
