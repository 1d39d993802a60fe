import { createContext } from 'react';
import { useColorScheme } from 'react-native';
import { palettes } from '../constants/palettes';

export const PaletteContext = createContext(palettes.light);

/** Subscribes to the system's color scheme once, instead of once in every text and icon. */
export function PaletteProvider({ children }) {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}
