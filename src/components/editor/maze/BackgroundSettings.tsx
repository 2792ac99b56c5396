import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@components/common/SegmentedControl';
import type { Background, MazeSettings } from '@domain/maze/types';

import { SwatchRow } from './SwatchRow';

type BackgroundSettingsProps = {
  settings: MazeSettings;
  hasPhoto: boolean;
  onChange: (changes: Partial<MazeSettings>) => void;
  onOpenPicker: () => void;
};

export function BackgroundSettings({
  settings,
  hasPhoto,
  onChange,
  onOpenPicker,
}: BackgroundSettingsProps): ReactElement {
  const { t } = useTranslation();
  const backgrounds: Background[] = hasPhoto ? ['white', 'color', 'photo'] : ['white', 'color'];

  return (
    <>
      <SegmentedControl
        label={t('editor.style.background')}
        options={backgrounds.map(value => ({
          value,
          label: t(`editor.style.backgrounds.${value}`),
        }))}
        // A missing photo leaves the background white.
        value={backgrounds.includes(settings.background) ? settings.background : 'white'}
        onChange={background => onChange({ background })}
      />
      <SwatchRow
        setting="backgroundColor"
        value={settings.background === 'color' ? settings.backgroundColor : null}
        onChange={backgroundColor => onChange({ backgroundColor })}
        onOpenPicker={onOpenPicker}
      />
    </>
  );
}
