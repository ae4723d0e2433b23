export { useStationSync } from './hooks/useStationSync';
export { openStationPicker, recentStationsStore } from './model/pickerStore';
export {
  getShortStationName,
  getStationName,
  shortenStationName,
  useStations,
  type StationMap,
} from './model/stationStore';
export { StationPickerScreen } from './screen/StationPickerScreen';
