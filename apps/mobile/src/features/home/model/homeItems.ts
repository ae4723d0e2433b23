import { sectionNames, type Journey, type SectionName } from '@/features/journeys';
import type { Badge } from '@/features/trains';
import { isCatchable, type Entry } from './entries';
import type { EarlierState, JourneyCard } from './journeyCard';
import type { Note } from './note';

/** A card that is not expanded shows entries up to this many that can be caught. */
const PREVIEW_COUNT = 3;

export interface HeaderItem {
  type: 'header';
  journey: Journey;
  countdown: Badge | null;
  isCollapsible: boolean;
}

export interface EntryItem {
  type: 'entry';
  journey: Journey;
  entry: Entry;
  isOvertaking: boolean;
  trackedServiceId: string | undefined;
}

export interface FooterItem {
  type: 'footer';
  journeyId: string;
  showsEarlier: boolean;
  /** The number of entries outside the preview. */
  extraCount: number;
  isExpanded: boolean;
}

export type CardItem =
  | HeaderItem
  | EntryItem
  | FooterItem
  | { type: 'notes'; notes: Note[]; isOnlyContent: boolean }
  | { type: 'notice'; text: string }
  | { type: 'caption'; text: string }
  | { type: 'skeleton' };

/** Home is one flat list, so that a card with hundreds of rows is virtualised. */
export type HomeItem = { key: string } & (
  | (CardItem & { isLastInCard: boolean })
  | { type: 'section'; name: SectionName; isFirst: boolean }
  | { type: 'collapsed'; journey: Journey }
);

export interface HomeLayout {
  sections: Record<SectionName, Journey[]>;
  /** The cards of the open journeys, by journey ID. */
  cards: ReadonlyMap<string, JourneyCard>;
  expandedById: Partial<Record<string, boolean>>;
}

const earlierCaptions: Partial<Record<EarlierState, string>> = {
  failed: 'Earlier services could not be loaded.',
  truncated: 'Only the most recent earlier services are shown.',
};

function isTracked(entry: Entry, card: JourneyCard): boolean {
  return entry.rides.some((ride) => ride.serviceId === card.trackedServiceId);
}

function selectPreview(card: JourneyCard): Entry[] {
  const lastEntry = card.current.filter(isCatchable)[PREVIEW_COUNT - 1];
  const lastIndex = lastEntry ? card.current.indexOf(lastEntry) : Infinity;
  return card.current.filter((entry, index) => index <= lastIndex || isTracked(entry, card));
}

function createEntryItem(journey: Journey, card: JourneyCard, entry: Entry): EntryItem {
  const trackedServiceId = isTracked(entry, card) ? card.trackedServiceId : undefined;
  return {
    type: 'entry',
    journey,
    entry,
    isOvertaking: entry.id === card.overtakingEntryId,
    trackedServiceId,
  };
}

function listEarlierItems(journey: Journey, card: JourneyCard): CardItem[] {
  if (card.earlierState === 'hidden') return [];
  if (card.earlierState === 'loading') return [{ type: 'skeleton' }];
  const items: CardItem[] = card.earlier.map((entry) => createEntryItem(journey, card, entry));
  const text = earlierCaptions[card.earlierState];
  if (text) return [...items, { type: 'caption', text }];
  return items.length > 0
    ? items
    : [{ type: 'caption', text: 'No earlier services are still running.' }];
}

function listCardBody(
  journey: Journey,
  card: JourneyCard,
  notices: string[],
  isExpanded: boolean,
): CardItem[] {
  const preview = selectPreview(card);
  const extraCount = card.current.length - preview.length;
  const items: CardItem[] = (isExpanded ? card.current : preview).map((entry) =>
    createEntryItem(journey, card, entry),
  );
  const isEmpty = items.length === 0;
  // Notes follow the first entry: the next train stays on top, and the warning stays in view.
  if (card.notes.length > 0)
    items.splice(1, 0, { type: 'notes', notes: card.notes, isOnlyContent: isEmpty });
  else if (isEmpty)
    items.push(
      card.isLoading
        ? { type: 'skeleton' }
        : { type: 'caption', text: 'No connections to show just now.' },
    );
  if (card.isTruncated && (isExpanded || extraCount === 0)) {
    items.push({ type: 'caption', text: 'Some later trains may be missing from this list.' });
  }
  return [
    ...items,
    ...notices.map((text): CardItem => ({ type: 'notice', text })),
    {
      type: 'footer',
      journeyId: journey.id,
      showsEarlier: card.earlierState !== 'hidden',
      extraCount,
      isExpanded,
    },
    ...listEarlierItems(journey, card),
  ];
}

function getItemKey(item: CardItem, index: number): string {
  if (item.type === 'entry') return item.entry.id;
  if (item.type === 'skeleton') return `skeleton ${index}`;
  return 'text' in item ? item.text : item.type;
}

export function buildHomeItems({ sections, cards, expandedById }: HomeLayout): HomeItem[] {
  const items: HomeItem[] = [];
  const shownNotices = new Set<string>();
  for (const name of sectionNames) {
    // The list holds its first visible item in position. A constant first key keeps an unscrolled
    // list at the top when a journey becomes active, so that the journey appears in view.
    const isFirst = items.length === 0;
    if (sections[name].length > 0)
      items.push({ type: 'section', key: isFirst ? 'top' : name, name, isFirst });
    for (const journey of sections[name]) {
      const card = cards.get(journey.id);
      if (!card) {
        items.push({ type: 'collapsed', key: journey.id, journey });
        continue;
      }
      const notices = [...new Set(card.notices)].filter((text) => !shownNotices.has(text));
      notices.forEach((text) => shownNotices.add(text));
      const isCollapsible = name === 'other' && card.trackedServiceId === undefined;
      const cardItems: CardItem[] = [
        { type: 'header', journey, countdown: card.countdown, isCollapsible },
        ...listCardBody(journey, card, notices, expandedById[journey.id] ?? cards.size === 1),
      ];
      cardItems.forEach((item, index) =>
        items.push({
          ...item,
          key: `${journey.id} ${getItemKey(item, index)}`,
          isLastInCard: index === cardItems.length - 1,
        }),
      );
    }
  }
  return items;
}
