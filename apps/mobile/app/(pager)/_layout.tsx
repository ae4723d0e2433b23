export { PagerLayout as default } from '@/features/pager';
