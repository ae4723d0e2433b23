import {
  Card,
  ListRow,
  Screen,
  ScreenScroll,
  StackHeader,
  Text,
  type IconName,
} from '@/components/ui';

export interface InfoSection {
  icon: IconName;
  title: string;
  text: string;
}

export function InfoScreen({ title, sections }: { title: string; sections: InfoSection[] }) {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScroll>
        {sections.map((section) => (
          <Card key={section.title}>
            <ListRow icon={section.icon} title={section.title} />
            <Text color="textSecondary">{section.text}</Text>
          </Card>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
