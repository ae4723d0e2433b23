export { JourneyEditorScreen as default } from '@/features/journeys';
