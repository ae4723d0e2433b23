import { useEffect, useMemo } from 'react';
import { trackingStore, useServices } from '@/features/detail';
import { groupJourneys, openJourneysStore, useJourneyStore } from '@/features/journeys';
import { useStations } from '@/features/stations';
import { useIsForeground } from '@/services/appState';
import { useNow } from '@/services/clock';
import { useSettledFocus, useSettledState } from '@/services/pageTurn';
import { useCardViewStore } from '../model/cardViewStore';
import { summarizeDataAge, type DataAge } from '../model/dataAge';
import { buildHomeItems, type HomeItem } from '../model/homeItems';
import { buildJourneyCard } from '../model/journeyCard';
import { findReplacementRides } from '../model/replacement';
import { needsServiceQuery, isTrackedOn, resolveTrackedJourney } from '../model/trackedJourney';
import { useBoards } from './useBoards';

export function useHome(): { items: HomeItem[]; dataAge: DataAge | null } {
  const now = useNow();
  const stations = useStations();
  const journeys = useJourneyStore((state) => state.journeys);
  const openIds = openJourneysStore.useValue((state) => state.journeyIds);
  const tracking = useSettledState(trackingStore);
  const isFocused = useSettledFocus();
  const earlierById = useCardViewStore((state) => state.earlierById);
  const expandedById = useCardViewStore((state) => state.expandedById);
  const isPolling = useIsForeground() && isFocused;

  const hasTrackedJourney = journeys.some((journey) => isTrackedOn(journey, tracking));
  const services = useServices(
    tracking.rides.filter((ride) => hasTrackedJourney && needsServiceQuery(ride, now)),
    { page: 'home', isPolling },
  );
  const tracked = useMemo(
    () => resolveTrackedJourney(tracking, services, now),
    [tracking, services, now],
  );

  const sections = useMemo(() => groupJourneys(journeys, new Date(now)), [journeys, now]);
  const openJourneys = useMemo(() => {
    const openOthers = sections.other.filter(
      (journey) => openIds.includes(journey.id) || isTrackedOn(journey, tracked),
    );
    return [...sections.spotlight, ...sections.active, ...openOthers].map((journey) => ({
      journey,
      showsEarlier: earlierById[journey.id] ?? false,
      tracked: isTrackedOn(journey, tracked) ? tracked : null,
    }));
  }, [sections, openIds, earlierById, tracked]);

  const boards = useBoards(openJourneys, isPolling);
  const cards = useMemo(
    () =>
      new Map(
        openJourneys.map((openJourney) => [
          openJourney.journey.id,
          buildJourneyCard({ ...openJourney, boards, stations, now }),
        ]),
      ),
    [openJourneys, boards, stations, now],
  );

  useEffect(() => {
    const entries = tracked?.journeyId ? cards.get(tracked.journeyId)?.current : undefined;
    const rides = tracked && entries && findReplacementRides(tracked, entries);
    if (rides && tracking === trackingStore.getState()) trackingStore.update({ rides });
  }, [cards, tracked, tracking]);

  const items = useMemo(
    () => buildHomeItems({ sections, cards, expandedById }),
    [sections, cards, expandedById],
  );
  return { items, dataAge: summarizeDataAge(boards, tracked ? services : []) };
}
