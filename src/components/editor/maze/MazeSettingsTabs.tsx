import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { MazeSettings } from '@domain/maze/types';
import type { Project } from '@domain/project/types';
import { usePhotoUri } from '@hooks/usePhotoUri';
import { useAppDispatch } from '@hooks/useStore';
import { editMazeSettings } from '@store/thunks/mazeThunks';
import type { ColorSetting } from '@styles/swatches';
import { spacing } from '@styles/tokens';

import { BackgroundSettings } from './BackgroundSettings';
import { CustomColorPicker } from './CustomColorPicker';
import { PuzzleSettings } from './PuzzleSettings';
import { TabBar } from './TabBar';
import { WallSettings } from './WallSettings';

const TABS = ['puzzle', 'walls', 'background'] as const;

type MazeSettingsTabsProps = { project: Project; previewedProject: Project };

export function MazeSettingsTabs({
  project,
  previewedProject,
}: MazeSettingsTabsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasPhoto = usePhotoUri(project) !== null;
  const [tab, setTab] = useState<(typeof TABS)[number]>('puzzle');
  const [pickedSetting, setPickedSetting] = useState<ColorSetting | null>(null);

  const { settings } = project;
  const onChange = (changes: Partial<MazeSettings>): void =>
    dispatch(editMazeSettings(project.id, changes));

  if (pickedSetting !== null) {
    return (
      <CustomColorPicker
        title={t(`editor.style.${pickedSetting}`)}
        initialColor={settings[pickedSetting]}
        onChange={color => onChange({ [pickedSetting]: color })}
        onClose={() => setPickedSetting(null)}
      />
    );
  }
  return (
    <>
      <TabBar
        tabs={TABS.map(value => ({ value, label: t(`editor.maze.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <ScrollView key={tab} persistentScrollbar contentContainerStyle={styles.content}>
        {tab === 'puzzle' && (
          <PuzzleSettings
            settings={settings}
            previewedProject={previewedProject}
            onChange={onChange}
          />
        )}
        {tab === 'walls' && (
          <WallSettings
            settings={settings}
            onChange={onChange}
            onOpenPicker={() => setPickedSetting('wallColor')}
          />
        )}
        {tab === 'background' && (
          <BackgroundSettings
            settings={settings}
            hasPhoto={hasPhoto}
            onChange={onChange}
            onOpenPicker={() => setPickedSetting('backgroundColor')}
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.md },
});
