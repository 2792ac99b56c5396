import type { Region } from '@domain/geometry/region';

import { detectForeground } from './detectForeground';
import { estimateBackground } from './estimateBackground';
import { fillSilhouette } from './fillSilhouette';
import { hasClearContrast } from './hasClearContrast';
import { hasSharpOutline } from './hasSharpOutline';
import { measureContrast } from './measureContrast';
import { refineLighting } from './refineLighting';
import { selectSubject } from './selectSubject';
import type { ColorPlanes } from './types';

/** Returns the subject on the plain background that borders the image, or null without either. */
export function segmentByColor(planes: ColorPlanes): Region | null {
  const background = estimateBackground(planes);
  if (!background) return null;

  const contrast = measureContrast(planes, refineLighting(planes, background));
  const foreground = detectForeground(contrast, background.tolerance);
  const silhouette = fillSilhouette(foreground.pixels, contrast.backgroundColored, planes.luma);
  if (!hasClearContrast(foreground.pixels, silhouette, contrast)) return null;

  const subject = selectSubject(silhouette, foreground.pixels, planes.luma);
  return subject && hasSharpOutline(subject, foreground.edges, planes.luma.width) ? subject : null;
}
