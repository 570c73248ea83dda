export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 10, control: 12, card: 14, hero: 18, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, control: 50, listRow: 58 } as const;

export const shadows = {
  card: '0 1px 2px rgba(14, 26, 43, 0.06)',
  raised: '0 1px 3px rgba(14, 26, 43, 0.18)',
  floating: '0 6px 16px rgba(8, 16, 28, 0.28)',
} as const;

export const opacity = { pressed: 0.72, disabled: 0.4 } as const;

export const durationsMs = { short: 180, medium: 260 } as const;
