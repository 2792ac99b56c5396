import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@components/common/ListRow';
import { SwitchRow } from '@components/common/SwitchRow';
import { LANGUAGE_NAMES, LANGUAGES } from '@config/languages';
import { getPaperSize, PAPER_NAMES } from '@config/paper';
import { THEME_PREFERENCES } from '@domain/preferences/types';
import { useServices } from '@hooks/useServices';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { preferencesChanged, selectPreferences } from '@store/slices/preferencesSlice';

import { ChoiceRow } from './ChoiceRow';
import { PreferenceGroup } from './PreferenceGroup';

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
        <SwitchRow
          icon="vibrate"
          label={t('settings.vibration')}
          isOn={preferences.hapticsEnabled}
          onChange={hapticsEnabled => dispatch(preferencesChanged({ hapticsEnabled }))}
        />
      </PreferenceGroup>
      <PreferenceGroup title={t('settings.groups.privacy')}>
        <ListRow icon="shield-lock-outline" label={t('settings.privacy')} />
      </PreferenceGroup>
    </>
  );
}
