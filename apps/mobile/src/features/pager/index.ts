export { PagerLayout } from './screen/PagerLayout';
