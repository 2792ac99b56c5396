import { memo, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GRID_GAP, useGridLayout } from '@hooks/library/useGridLayout';
import { isReadableProject, type LibraryItem } from '@store/selectors/librarySelectors';
import { sizes, spacing } from '@styles/tokens';

import { ProjectCard } from './ProjectCard';
import { UnreadableProjectCard } from './UnreadableProjectCard';

const INITIAL_ROW_COUNT = 5;
/** Mounted rows, in screen heights. Each card holds a decoded image. */
const WINDOW_SIZE = 7;

type ProjectGridProps = {
  /** At least one. */
  items: LibraryItem[];
  onOpen: (projectId: string) => void;
  onSelect: (item: LibraryItem) => void;
};

export const ProjectGrid = memo(function ProjectGrid({
  items,
  onOpen,
  onSelect,
}: ProjectGridProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { columnCount, cardWidth } = useGridLayout();
  const listRef = useRef<FlatList<LibraryItem>>(null);

  // A project that is created, edited or duplicated moves to the top, and the list follows it.
  const firstId = items[0].id;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstId]);

  const renderCard = ({ item }: { item: LibraryItem }): ReactElement =>
    isReadableProject(item) ? (
      <ProjectCard project={item} width={cardWidth} onOpen={onOpen} onSelect={onSelect} />
    ) : (
      <UnreadableProjectCard project={item} width={cardWidth} onSelect={onSelect} />
    );

  return (
    <FlatList
      // FlatList cannot change `numColumns` once it is mounted.
      key={columnCount}
      ref={listRef}
      data={items}
      renderItem={renderCard}
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={[
        styles.grid,
        // The last row scrolls clear of the New maze button.
        { paddingBottom: insets.bottom + sizes.button + spacing.xxl },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  grid: { gap: GRID_GAP, paddingHorizontal: GRID_GAP, paddingTop: spacing.sm },
  row: { gap: GRID_GAP },
});
