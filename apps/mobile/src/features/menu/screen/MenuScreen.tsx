import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ComponentProps } from 'react';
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

function LinkRow({ href, ...props }: ComponentProps<typeof ListRow> & { href: string }) {
  return (
    <Touchable onPress={() => router.navigate(href)}>
      <ListRow {...props}>
        <Icon name="chevron-forward" color="text" />
      </ListRow>
    </Touchable>
  );
}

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
          <LinkRow
            href="/credits"
            icon="information-circle-outline"
            title="Data credits"
            caption="Powered by National Rail Enquiries"
          />
          <Divider />
          <LinkRow
            href="/privacy"
            icon="lock-closed-outline"
            title="Privacy"
            caption="Your journeys stay on this phone"
          />
        </Card>
        <Text variant="caption" color="textCaption" align="center">
          Rightaway {Constants.expoConfig?.version}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
