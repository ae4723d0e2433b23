export { JourneyMenuSheet } from './components/JourneyMenuSheet';
export { openNewJourneyEditor } from './model/editorLink';
export { MAX_LEGS, type Journey, type LegStations } from './model/journey';
export { groupJourneys, sectionNames, type SectionName } from './model/journeyOrder';
export {
  loadJourneys,
  openJourneysStore,
  setJourneyOpen,
  useJourneyStore,
} from './model/journeyStore';
export { formatAlternatives, formatRoute, formatWindow } from './model/journeyText';
export { JourneyEditorScreen } from './screen/JourneyEditorScreen';
