import { Icon } from './Icon';

export function SelectionIcon({ isSelected }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isSelected ? 'primary' : 'muted'}
    />
  );
}
