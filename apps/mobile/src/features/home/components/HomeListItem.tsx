import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSlice, SectionHeader, SkeletonRows, Text, type IconName } from '@/components/ui';
import type { SectionName } from '@/features/journeys';
import { spacing } from '@/theme';
import type { CardItem, HomeItem } from '../model/homeItems';
import { CardFooter } from './CardFooter';
import { CardHeader } from './CardHeader';
import { CardNotes } from './CardNotes';
import { CollapsedCard } from './CollapsedCard';
import { EntryRow } from './EntryRow';
import { NoticeRow } from './NoticeRow';

const sectionHeaders: Record<SectionName | 'all', { title: string; icon?: IconName }> = {
  spotlight: { title: 'Spotlight', icon: 'star' },
  active: { title: 'Active now', icon: 'radio-button-on' },
  other: { title: 'Other journeys' },
  all: { title: 'Saved journeys' },
};

function renderCardItem(item: CardItem) {
  switch (item.type) {
    case 'header':
      return <CardHeader item={item} />;
    case 'entry':
      return <EntryRow item={item} />;
    case 'footer':
      return <CardFooter item={item} />;
    case 'notes':
      return <CardNotes notes={item.notes} isOnlyContent={item.isOnlyContent} />;
    case 'notice':
      return <NoticeRow text={item.text} />;
    case 'skeleton':
      return <SkeletonRows label="Loading trains" />;
    case 'caption':
      return (
        <Text variant="caption" color="textCaption" style={styles.caption}>
          {item.text}
        </Text>
      );
  }
}

function ListItem({ item }: { item: HomeItem }) {
  if (item.type === 'section' || item.type === 'collapsed') {
    return (
      <View style={styles.spaced}>
        {item.type === 'section' ? (
          <SectionHeader
            {...sectionHeaders[item.name === 'other' && item.isFirst ? 'all' : item.name]}
          />
        ) : (
          <CollapsedCard journey={item.journey} />
        )}
      </View>
    );
  }
  return (
    <View style={item.isLastInCard && styles.spaced}>
      <CardSlice isFirst={item.type === 'header'} isLast={item.isLastInCard}>
        {renderCardItem(item)}
      </CardSlice>
    </View>
  );
}

/** Items are rebuilt on every refresh, so they are compared by value. */
export const HomeListItem = memo(
  ListItem,
  (previous, next) => replaceEqualDeep(previous.item, next.item) === previous.item,
);

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
  caption: { paddingVertical: spacing.md },
});
