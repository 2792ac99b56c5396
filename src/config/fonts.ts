/** Family names under which the bundled fonts are registered, on screen and in print HTML. */
export const FONT_FAMILIES = {
  text: 'Nunito_600SemiBold',
  title: 'Nunito_800ExtraBold',
} as const;
