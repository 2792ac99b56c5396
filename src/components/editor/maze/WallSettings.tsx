import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_WALL_THICKNESS, MIN_WALL_THICKNESS } from '@config/limits';
import type { MazeSettings } from '@domain/maze/types';

import { LabelledSlider } from './LabelledSlider';
import { SwatchRow } from './SwatchRow';

type WallSettingsProps = {
  settings: MazeSettings;
  onChange: (changes: Partial<MazeSettings>) => void;
  onOpenPicker: () => void;
};

export function WallSettings({
  settings,
  onChange,
  onOpenPicker,
}: WallSettingsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SwatchRow
        setting="wallColor"
        value={settings.wallColor}
        onChange={wallColor => onChange({ wallColor })}
        onOpenPicker={onOpenPicker}
      />
      <LabelledSlider
        label={t('editor.style.wallThickness')}
        valueText={String(settings.wallThickness)}
        min={MIN_WALL_THICKNESS}
        max={MAX_WALL_THICKNESS}
        value={settings.wallThickness}
        onChange={wallThickness => onChange({ wallThickness })}
      />
    </>
  );
}
