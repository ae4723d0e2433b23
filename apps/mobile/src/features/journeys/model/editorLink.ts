import { router } from 'expo-router';
import { legStationsSchema, MAX_LEGS, type LegStations } from './journey';

export const NEW_JOURNEY_ID = 'new';

export function openJourneyEditor(journeyId: string): void {
  router.navigate({ pathname: '/journey/[id]', params: { id: journeyId } });
}

/** Opens the editor on a new journey. `legs` travel in the URL as "TWY.MAI-RDG_RDG-OXF". */
export function openNewJourneyEditor(legs: readonly LegStations[] = []): void {
  const legsParam = legs
    .map((leg) => `${leg.sourceCrs.join('.')}-${leg.destCrs.join('.')}`)
    .join('_');
  router.navigate(`/journey/${NEW_JOURNEY_ID}${legsParam && `?legs=${legsParam}`}`);
}

/** Returns one blank leg when `legsParam` is absent or invalid. */
export function parseLegsParam(legsParam: string | string[] = ''): LegStations[] {
  const legs = String(legsParam)
    .toUpperCase()
    .split('_')
    .map((leg) => {
      const [sourceCrs, destCrs = []] = leg
        .split('-')
        .map((side) => [...new Set(side.split('.').filter(Boolean))]);
      return { sourceCrs, destCrs };
    });
  return (
    legStationsSchema.array().max(MAX_LEGS).safeParse(legs).data ?? [{ sourceCrs: [], destCrs: [] }]
  );
}
