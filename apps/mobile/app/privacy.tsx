export { PrivacyScreen as default } from '@/features/menu';
