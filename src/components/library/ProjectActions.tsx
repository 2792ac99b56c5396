import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@components/common/ConfirmDialog';
import type { LibraryOverlay } from '@hooks/library/useLibraryOverlay';
import { useAppDispatch } from '@hooks/useStore';
import { isReadableProject } from '@store/selectors/librarySelectors';
import { deleteProject, duplicateProject } from '@store/thunks/libraryThunks';

import { ProjectMenu } from './ProjectMenu';
import { RenameDialog } from './RenameDialog';
import { UnreadableProjectDialog } from './UnreadableProjectDialog';

type ProjectActionsProps = { overlay: LibraryOverlay };

/** The menu of the selected card and the dialogs that it leads to. */
export function ProjectActions({ overlay }: ProjectActionsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { kind, item, open, close } = overlay;
  const project = item && isReadableProject(item) ? item : null;
  const unreadableProject = item && !isReadableProject(item) ? item : null;
  const name = project?.name ?? t('library.unreadable.name');

  const duplicateItem = (): void => {
    close();
    if (item) void dispatch(duplicateProject(item.id, t('library.copyLabel')));
  };

  const deleteItem = (): void => {
    close();
    if (item) void dispatch(deleteProject(item.id));
  };

  return (
    <>
      <ProjectMenu
        isVisible={kind === 'menu'}
        projectName={name}
        onRename={() => open('rename')}
        onDuplicate={duplicateItem}
        onDelete={() => open('delete')}
        onDismiss={close}
      />
      <UnreadableProjectDialog
        isVisible={kind === 'unreadable'}
        reason={unreadableProject?.reason ?? 'damaged'}
        onDelete={() => open('delete')}
        onDismiss={close}
      />
      <ConfirmDialog
        isVisible={kind === 'delete'}
        title={t('library.delete.title', { name })}
        message={t(project?.photoUri ? 'library.delete.photoMessage' : 'library.delete.message')}
        confirmLabel={t('library.menu.delete')}
        isDestructive
        onConfirm={deleteItem}
        onCancel={close}
      />
      {kind === 'rename' && project && <RenameDialog project={project} onClose={close} />}
    </>
  );
}
