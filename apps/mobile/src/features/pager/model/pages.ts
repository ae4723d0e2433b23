import type { PageName } from '@/services/pageRequests';

/** The pager's pages, from left to right. */
export const pages = [
  { name: 'planner', label: 'Planner', icon: 'map' },
  { name: 'index', label: 'Home', icon: 'home' },
  { name: 'detail', label: 'Detail', icon: 'train' },
] as const;

export function getPageIndex(name: PageName): number {
  return pages.findIndex((page) => page.name === name);
}
