import { useColorScheme } from 'react-native';
import { palettes } from '../constants/palettes';

export function usePalette() {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
