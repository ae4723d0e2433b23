/** The route file names of the pager's pages. */
export type PageName = 'planner' | 'index' | 'detail';

const listeners = new Set<(name: PageName) => void>();

/** Moves the pager at once. `router.navigate` would render every navigator before it moved. */
export function turnToPage(name: PageName): void {
  for (const listener of listeners) listener(name);
}

/** Returns the unsubscribe function. */
export function subscribeToPageRequests(listener: (name: PageName) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
