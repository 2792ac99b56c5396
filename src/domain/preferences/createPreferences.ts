import { getRegionalPaper } from '@config/paper';

import type { Preferences } from './types';

export function createPreferences(regionCode: string | null): Preferences {
  return {
    defaultPaper: getRegionalPaper(regionCode),
    language: 'system',
    theme: 'system',
    hapticsEnabled: true,
  };
}
