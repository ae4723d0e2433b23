import { InfoScreen, type InfoSection } from '../components/InfoScreen';

const sections: InfoSection[] = [
  {
    icon: 'phone-portrait-outline',
    title: 'What stays on this phone',
    text: 'Your journeys, travel times, settings and recent searches. We have no copy of them. Your phone’s own backup may include them.',
  },
  {
    icon: 'cloud-outline',
    title: 'What our server sees',
    text: 'To fetch times, the app tells our server which stations, times or train you want. The server asks National Rail without saying who you are, and does not log your stations or your internet address.',
  },
  {
    icon: 'eye-off-outline',
    title: 'What we never use',
    text: 'There are no accounts, adverts or analytics, and the app never asks where you are.',
  },
];

export function PrivacyScreen() {
  return <InfoScreen title="Privacy" sections={sections} />;
}
