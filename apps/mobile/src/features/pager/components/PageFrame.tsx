// The tab view already hides off-screen pages from VoiceOver and TalkBack.
export { Fragment as PageFrame } from 'react';
