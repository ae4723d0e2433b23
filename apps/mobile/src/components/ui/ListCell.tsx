// VoiceOver and TalkBack order views by position, so recycled cells need no sorting.
export { View as ListCell } from 'react-native';
