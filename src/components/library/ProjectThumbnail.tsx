import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Project } from '@domain/project/types';
import { useThumbnailUri } from '@hooks/library/useThumbnailUri';
import { canvasColors } from '@styles/palettes';

import { CardPlaceholder } from './CardPlaceholder';

type ProjectThumbnailProps = { project: Project };

export function ProjectThumbnail({ project }: ProjectThumbnailProps): ReactElement {
  const uri = useThumbnailUri(project);

  if (uri === null) {
    return <CardPlaceholder icon={project.strokes.length === 0 ? 'draw' : undefined} />;
  }
  return (
    <Image
      testID="project-thumbnail"
      source={{ uri }}
      alt=""
      // A disk cache would keep a copy after the project is deleted.
      cachePolicy="memory"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, backgroundColor: canvasColors.paper },
});
