// Native navigators already hide unfocused screens from VoiceOver and TalkBack.
export { Fragment as FocusBoundary } from 'react';
