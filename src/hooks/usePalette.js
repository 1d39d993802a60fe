import { useContext } from 'react';
import { PaletteContext } from '../context/PaletteContext';

export function usePalette() {
  return useContext(PaletteContext);
}
