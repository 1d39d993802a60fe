export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { field: 12, button: 15, card: 18, sheet: 24, pill: 999 };

export const sizes = { button: 50, field: 48, iconTile: 40, tabBar: 64, touchTarget: 44 };

export const DISABLED_OPACITY = 0.45;

export const ANIMATION_DURATION_MS = 300;
