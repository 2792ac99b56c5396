export const PAPER_NAMES = ['A4', 'A5', 'B5', 'Letter'] as const;

export type PaperName = (typeof PAPER_NAMES)[number];
export type PaperSize = { widthMm: number; heightMm: number };

const PORTRAIT_SIZES: Record<PaperName, PaperSize> = {
  A4: { widthMm: 210, heightMm: 297 },
  A5: { widthMm: 148, heightMm: 210 },
  B5: { widthMm: 176, heightMm: 250 },
  Letter: { widthMm: 215.9, heightMm: 279.4 },
};
const JIS_B5_SIZE: PaperSize = { widthMm: 182, heightMm: 257 };

/** Returns the portrait size of `paper`. B5 is the JIS size in Japan and the ISO size elsewhere. */
export function getPaperSize(paper: PaperName, regionCode: string | null): PaperSize {
  return paper === 'B5' && regionCode === 'JP' ? JIS_B5_SIZE : PORTRAIT_SIZES[paper];
}

export function getRegionalPaper(regionCode: string | null): PaperName {
  return regionCode === 'US' || regionCode === 'CA' ? 'Letter' : 'A4';
}
