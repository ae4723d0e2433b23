export { CreditsScreen as default } from '@/features/menu';
