/** A union-find structure: the parent of each element. A set's root is its smallest element. */
export type DisjointSet = Int32Array;

export function createDisjointSet(size: number): DisjointSet {
  const parents = new Int32Array(size);
  for (let element = 0; element < size; element++) parents[element] = element;
  return parents;
}

function findRoot(parents: DisjointSet, element: number): number {
  let current = element;
  while (parents[current] !== current) {
    parents[current] = parents[parents[current]];
    current = parents[current];
  }
  return current;
}

/** Merges the sets of `a` and `b`. Returns false when they already are the same set. */
export function mergeSets(parents: DisjointSet, a: number, b: number): boolean {
  const rootA = findRoot(parents, a);
  const rootB = findRoot(parents, b);
  if (rootA < rootB) parents[rootB] = rootA;
  else parents[rootA] = rootB;
  return rootA !== rootB;
}
