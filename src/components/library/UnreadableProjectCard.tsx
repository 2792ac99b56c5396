import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnreadableProject } from '@storage/createProjectRepository';

import { CardPlaceholder } from './CardPlaceholder';
import { LibraryCard } from './LibraryCard';

type UnreadableProjectCardProps = {
  project: UnreadableProject;
  width: number;
  onSelect: (project: UnreadableProject) => void;
};

export function UnreadableProjectCard({
  project,
  width,
  onSelect,
}: UnreadableProjectCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <LibraryCard
      title={t('library.unreadable.name')}
      caption={t(`library.unreadable.${project.reason}.caption`)}
      width={width}
      onPress={() => onSelect(project)}
      onOpenMenu={() => onSelect(project)}
    >
      <CardPlaceholder icon={project.reason === 'newer' ? 'update' : 'file-alert-outline'} />
    </LibraryCard>
  );
}
