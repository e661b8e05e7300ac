export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 6, md: 10, lg: 16, pill: 999 } as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  control: 48,
  tile: 38,
  topBar: 52,
  tabBar: 56,
  rail: 84,
  /** The widest that content grows, so that a row's two ends can be read together. */
  column: 680,
  /** The widest that a sheet or a sign-in form grows. */
  form: 520,
} as const;
