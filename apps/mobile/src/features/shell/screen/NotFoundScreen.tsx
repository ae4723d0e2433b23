import { router } from 'expo-router';
import { Button, EmptyState, PageHeader, Screen, ScreenScroll } from '@/components/ui';

export function NotFoundScreen() {
  return (
    <Screen>
      <PageHeader overline="Rightaway" title="Page not found" />
      <ScreenScroll>
        <EmptyState
          illustration="stopSignal"
          title="Nothing stops here"
          message="That link does not lead anywhere in Rightaway. Your journeys are on Home."
        >
          <Button label="Go to Home" icon="home" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
