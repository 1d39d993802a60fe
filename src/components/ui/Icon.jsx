import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '../../hooks/usePalette';

/** A decorative Ionicon. `color` is a palette key. */
export function Icon({ name, size = 20, color = 'text' }) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
