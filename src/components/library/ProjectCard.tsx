import { memo, type ReactElement } from 'react';

import type { Project } from '@domain/project/types';
import { useEditedLabel } from '@hooks/library/useEditedLabel';

import { LibraryCard } from './LibraryCard';
import { ProjectThumbnail } from './ProjectThumbnail';

type ProjectCardProps = {
  project: Project;
  width: number;
  onOpen: (projectId: string) => void;
  onSelect: (project: Project) => void;
};

export const ProjectCard = memo(function ProjectCard({
  project,
  width,
  onOpen,
  onSelect,
}: ProjectCardProps): ReactElement {
  const editedLabel = useEditedLabel(project.updatedAt);

  return (
    <LibraryCard
      title={project.name}
      caption={editedLabel}
      width={width}
      onPress={() => onOpen(project.id)}
      onOpenMenu={() => onSelect(project)}
    >
      <ProjectThumbnail project={project} />
    </LibraryCard>
  );
});
