export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 10, card: 12, hero: 16, sheet: 20, pill: 999 };

export const sizes = { touchTarget: 44, control: 48 };

export const transitionDurationMs = 200;
