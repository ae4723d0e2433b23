interface JourneyOptions {
  name: string;
  /** One "TWY,MAI>RDG" for each leg. Nothing after ">" is a blank destination. */
  legs: string[];
  spotlight?: boolean;
  windows?: { start: string; end: string; days: number[] }[];
}

/** Returns the storage records of `journeys`, in the given order. */
export function createJourneyRecords(journeys: JourneyOptions[]): Record<string, unknown> {
  const savedAt = '2027-01-01T12:00:00.000Z';
  return Object.fromEntries(
    journeys.map(({ name, legs, spotlight = false, windows = [] }, sortIndex) => {
      const journeyId = `journey-${sortIndex}`;
      const journey = {
        id: journeyId,
        name,
        spotlight,
        sortIndex,
        createdAt: savedAt,
        updatedAt: savedAt,
        legs: legs.map((leg, index) => {
          const [sourceCrs, destCrs] = leg
            .split('>')
            .map((side) => side.split(',').filter(Boolean));
          return { id: `leg-${index}`, journeyId, order: index + 1, sourceCrs, destCrs };
        }),
        windows: windows.map((window, index) => ({ ...window, id: `window-${index}`, journeyId })),
      };
      return [`journey/${journeyId}`, journey];
    }),
  );
}
