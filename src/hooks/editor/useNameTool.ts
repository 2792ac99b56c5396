import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildNameDrawing } from '@domain/lettering/buildNameDrawing';
import { checkName, type NameCheck } from '@domain/lettering/checkName';
import { normalizeName } from '@domain/lettering/nameText';
import type { Font } from '@domain/lettering/parseFont';
import type { Project } from '@domain/project/types';
import { useAppDispatch } from '@hooks/useStore';
import { projectEdited } from '@store/slices/projectsSlice';
import { replaceDrawing } from '@store/thunks/drawingThunks';

import { useNameFont } from './useNameFont';

export type NameState =
  | { kind: 'loading' }
  | { kind: 'fontFailed' }
  | Exclude<NameCheck, { kind: 'valid' }>
  | { kind: 'valid'; font: Font; name: string };

export type NameTool = {
  /** As typed. It outlasts the sheet, so dismissing that loses nothing. */
  text: string;
  setText: (text: string) => void;
  state: NameState;
  loadFont: () => void;
  /** Replaces the drawing with a valid name, and gives that name to a project that has none. */
  applyName: (font: Font, name: string) => void;
};

export function useNameTool(project: Project): NameTool {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { nameFont, loadFont } = useNameFont();
  const [text, setText] = useState('');
  const [appliedName, setAppliedName] = useState<string | null>(null);

  const getState = (): NameState => {
    if (nameFont.status === 'loading') return { kind: 'loading' };
    if (nameFont.status === 'failed') return { kind: 'fontFailed' };
    const name = normalizeName(text);
    const check = checkName(nameFont.font, name);
    return check.kind === 'valid' ? { ...check, font: nameFont.font, name } : check;
  };

  const applyName = (font: Font, name: string): void => {
    dispatch(replaceDrawing(project.id, buildNameDrawing(font, name)));

    const ordinal = project.name.replace(/\D/g, '');
    const hasDefaultName = project.name === t('library.defaultName', { ordinal });
    // Correcting a typo in the applied name also corrects the project's name.
    if (hasDefaultName || project.name === appliedName) {
      dispatch(projectEdited(project.id, { name }));
    }
    setAppliedName(name);
  };

  return { text, setText, state: getState(), loadFont: () => void loadFont(), applyName };
}
