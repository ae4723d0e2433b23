export { StationPickerScreen as default } from '@/features/stations';
