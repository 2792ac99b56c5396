export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { panel: 12, card: 16, sheet: 24 } as const;

export const sizes = {
  touchTarget: 48,
  button: 56,
  icon: 24,
  smallIcon: 20,
  maxDialogWidth: 400,
  /** Keeps forms and controls from stretching across a tablet. */
  maxContentWidth: 560,
} as const;

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.14)',
  floating: '0 4px 12px rgba(15, 23, 42, 0.22)',
  sheet: '0 -2px 8px rgba(15, 23, 42, 0.12)',
} as const;

export const MOTION_DURATION_MS = 250;

/** Caps the system text size in controls that share a row, where unlimited growth would clip. */
export const MAX_CONTROL_FONT_SCALE = 1.4;
