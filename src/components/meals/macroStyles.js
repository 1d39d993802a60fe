/** How each macro is displayed. `color` is a palette key, and `targetField` a profile field. */
export const MACRO_STYLES = [
  { field: 'proteinG', targetField: 'proteinTarget', label: 'Protein', color: 'protein' },
  { field: 'carbsG', targetField: 'carbsTarget', label: 'Carbs', color: 'carbs' },
  { field: 'fatG', targetField: 'fatTarget', label: 'Fat', color: 'fat' },
];
