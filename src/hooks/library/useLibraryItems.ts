import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useAppSelector } from '@hooks/useStore';
import { selectLibraryItems, type LibraryItem } from '@store/selectors/librarySelectors';

/** Keeps its last result while the Library is covered, so that an edit sorts and renders no card. */
export function useLibraryItems(): LibraryItem[] {
  const isFocused = useIsFocused();
  const currentItems = useAppSelector(state => (isFocused ? selectLibraryItems(state) : null));
  const [lastItems, setLastItems] = useState(currentItems ?? []);

  if (currentItems !== null && currentItems !== lastItems) setLastItems(currentItems);
  return currentItems ?? lastItems;
}
