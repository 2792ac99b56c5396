import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { LANGUAGE_NAMES, LANGUAGES } from '@config/languages';
import { getPaperSize, PAPER_NAMES } from '@config/paper';
import { THEME_PREFERENCES } from '@domain/preferences/types';
import { useServices } from '@hooks/useServices';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { preferencesChanged, selectPreferences } from '@store/slices/preferencesSlice';

import { ChoiceRow } from './ChoiceRow';
import { PreferenceGroup } from './PreferenceGroup';
import { PreferenceRow } from './PreferenceRow';

export function PreferenceList(): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);

  const paperOptions = PAPER_NAMES.map(paper => {
    const { widthMm, heightMm } = getPaperSize(paper, deviceInfo.regionCode);
    const detail = `${Math.round(widthMm)} × ${Math.round(heightMm)} mm`;
    return { value: paper, label: paper, detail };
  });

  return (
    <>
      <PreferenceGroup title={t('settings.groups.printing')}>
        <ChoiceRow
          icon="file-outline"
          label={t('settings.defaultPaper')}
          options={paperOptions}
          value={preferences.defaultPaper}
          onChange={defaultPaper => dispatch(preferencesChanged({ defaultPaper }))}
        />
      </PreferenceGroup>
      <PreferenceGroup title={t('settings.groups.app')}>
        <ChoiceRow
          icon="translate"
          label={t('settings.language')}
          options={[
            { value: 'system', label: t('settings.deviceLanguage') },
            ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={preferences.language}
          onChange={language => dispatch(preferencesChanged({ language }))}
        />
        <ChoiceRow
          icon="palette-outline"
          label={t('settings.theme')}
          options={THEME_PREFERENCES.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={preferences.theme}
          onChange={theme => dispatch(preferencesChanged({ theme }))}
        />
        <PreferenceRow
          icon="vibrate"
          label={t('settings.vibration')}
          role="switch"
          aria-label={t('settings.vibration')}
          aria-checked={preferences.hapticsEnabled}
          onPress={() =>
            dispatch(preferencesChanged({ hapticsEnabled: !preferences.hapticsEnabled }))
          }
        >
          <View aria-hidden style={styles.indicator}>
            <Switch value={preferences.hapticsEnabled} />
          </View>
        </PreferenceRow>
      </PreferenceGroup>
      <PreferenceGroup title={t('settings.groups.privacy')}>
        <PreferenceRow icon="shield-lock-outline" label={t('settings.privacy')} />
      </PreferenceGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // The whole row is the control; the switch only shows its state.
  indicator: { pointerEvents: 'none' },
});
