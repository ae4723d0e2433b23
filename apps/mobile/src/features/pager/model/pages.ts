/** The pager's pages, from left to right. `name` is the route file's name. */
export const pages = [
  { name: 'planner', href: '/planner', label: 'Planner', icon: 'map' },
  { name: 'index', href: '/', label: 'Home', icon: 'home' },
  { name: 'detail', href: '/detail', label: 'Detail', icon: 'train' },
] as const;
