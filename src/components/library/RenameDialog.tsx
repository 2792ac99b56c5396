import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { HelperText } from 'react-native-paper';

import { AppDialog } from '@components/common/AppDialog';
import { DialogButton } from '@components/common/DialogButton';
import { TextField } from '@components/common/TextField';
import { MAX_PROJECT_NAME_LENGTH } from '@config/limits';
import { findNameError } from '@domain/project/projectName';
import type { Project } from '@domain/project/types';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useAppDispatch } from '@hooks/useStore';
import { renameProject } from '@store/thunks/libraryThunks';

type RenameDialogProps = {
  project: Pick<Project, 'id' | 'name'>;
  /** Called after saving and after cancelling. */
  onClose: () => void;
};

/** Renames `project` in the store. It is open for as long as it is mounted. */
export function RenameDialog({ project, onClose }: RenameDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [name, setName] = useState(project.name);
  const error = findNameError(name);
  const errorMessage = error && t(`library.rename.${error}`, { limit: MAX_PROJECT_NAME_LENGTH });
  useAnnouncement(errorMessage);

  const saveName = (): void => {
    if (error !== null) return;
    void dispatch(renameProject(project.id, name));
    onClose();
  };

  return (
    <AppDialog
      isVisible
      title={t('library.rename.title')}
      // A tap outside that is meant to hide the keyboard does not discard the typed name.
      onDismiss={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
      actions={
        <>
          <DialogButton label={t('common.cancel')} onPress={onClose} />
          <DialogButton
            label={t('library.rename.save')}
            disabled={error !== null}
            onPress={saveName}
          />
        </>
      }
    >
      <View>
        <TextField
          label={t('library.rename.label')}
          initialText={project.name}
          error={error !== null}
          autoFocus
          selectTextOnFocus
          submitBehavior="submit"
          onChangeText={setName}
          onSubmitEditing={saveName}
        />
        {errorMessage !== null && <HelperText type="error">{errorMessage}</HelperText>}
      </View>
    </AppDialog>
  );
}
