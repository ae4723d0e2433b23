export { CreditsScreen } from './screen/CreditsScreen';
export { MenuScreen } from './screen/MenuScreen';
export { PrivacyScreen } from './screen/PrivacyScreen';
