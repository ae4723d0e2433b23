import { InfoScreen, type InfoSection } from '../components/InfoScreen';

const sections: InfoSection[] = [
  {
    icon: 'train-outline',
    title: 'Powered by National Rail Enquiries',
    text: 'Live times and timetables belong to National Rail and Rail Delivery Group. Rightaway is independent, and neither of them endorses it.',
  },
  {
    icon: 'location-outline',
    title: 'Station list',
    text: 'Station names and codes come from uk-railway-stations, by David Wheatley, Trainline EU and their sources, under the Open Database License (ODbL) 1.0: opendatacommons.org/licenses/odbl',
  },
  {
    icon: 'text-outline',
    title: 'Font and icons',
    text: 'Pretendard is © 2021 Kil Hyung-jin, under the SIL Open Font License 1.1: openfontlicense.org. The icons are Ionicons, under the MIT License.',
  },
];

export function CreditsScreen() {
  return <InfoScreen title="Data credits" sections={sections} />;
}
