import { useCallback, useState } from 'react';

import { isReadableProject, type LibraryItem } from '@store/selectors/librarySelectors';

type OverlayKind = 'drawer' | 'newMaze' | 'menu' | 'rename' | 'delete' | 'unreadable';

export type LibraryOverlay = {
  /** The one overlay that is open. */
  kind: OverlayKind | null;
  /** The card that was last selected. It outlasts its overlay, which shows it while fading out. */
  item: LibraryItem | null;
  open: (kind: OverlayKind) => void;
  close: () => void;
  /** Opens the menu of a project, or the explanation of an unreadable one. */
  selectItem: (item: LibraryItem) => void;
};

export function useLibraryOverlay(): LibraryOverlay {
  const [kind, setKind] = useState<OverlayKind | null>(null);
  const [item, setItem] = useState<LibraryItem | null>(null);

  const close = useCallback(() => setKind(null), []);
  const selectItem = useCallback((selectedItem: LibraryItem) => {
    setItem(selectedItem);
    setKind(isReadableProject(selectedItem) ? 'menu' : 'unreadable');
  }, []);

  return { kind, item, open: setKind, close, selectItem };
}
