export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  maxContentWidth: 800,
  tabBarHeight: 58,
  /** The height by which the center button rises above the tab bar. */
  tabBarOverhang: 26,
} as const;
