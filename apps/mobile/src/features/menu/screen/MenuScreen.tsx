import Constants from 'expo-constants';
import { router } from 'expo-router';
import {
  Card,
  Divider,
  Icon,
  ListRow,
  Screen,
  ScreenScroll,
  SectionHeader,
  StackHeader,
  Text,
  Touchable,
} from '@/components/ui';
import { Tip } from '@/features/tips';
import { FontSizeCard } from '../components/FontSizeCard';
import { TipsCard } from '../components/TipsCard';

export function MenuScreen() {
  return (
    <Screen>
      <StackHeader title="Menu" />
      <ScreenScroll>
        <SectionHeader title="Display" />
        <FontSizeCard />
        <SectionHeader title="Tips" />
        <TipsCard />
        <Tip message="The font size here adds to the text size in your phone’s settings." />
        <SectionHeader title="About" />
        <Card>
          <Touchable onPress={() => router.navigate('/credits')}>
            <ListRow
              icon="information-circle-outline"
              title="Data credits"
              caption="Powered by National Rail Enquiries"
            >
              <Icon name="chevron-forward" color="text" />
            </ListRow>
          </Touchable>
          <Divider />
          <Touchable onPress={() => router.navigate('/privacy')}>
            <ListRow
              icon="lock-closed-outline"
              title="Privacy"
              caption="Your journeys stay on this phone"
            >
              <Icon name="chevron-forward" color="text" />
            </ListRow>
          </Touchable>
        </Card>
        <Text variant="caption" color="textCaption" align="center">
          Rightaway {Constants.expoConfig?.version}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
