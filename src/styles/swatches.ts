/** The preset colours of a maze. `name` is the colour's translation key. */
export const SWATCHES = {
  wallColor: [
    { name: 'slate', color: '#1E293B' },
    { name: 'pink', color: '#BE185D' },
    { name: 'violet', color: '#6D28D9' },
    { name: 'blue', color: '#1D4ED8' },
    { name: 'green', color: '#047857' },
    { name: 'orange', color: '#C2410C' },
  ],
  backgroundColor: [
    { name: 'yellow', color: '#FEF9C3' },
    { name: 'pink', color: '#FCE7F3' },
    { name: 'violet', color: '#EDE9FE' },
    { name: 'blue', color: '#DBEAFE' },
    { name: 'green', color: '#DCFCE7' },
    { name: 'orange', color: '#FFEDD5' },
  ],
} as const;

export type ColorSetting = keyof typeof SWATCHES;
