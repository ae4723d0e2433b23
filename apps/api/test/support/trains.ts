/** Builds a scripted train from a route such as "RDG 08:10, TWY 08:16 pass, PAD 08:40". */
export function createTrain(id, route, options = {}) {
  const calls = route.split(', ').map((call) => {
    const [crs, depart, kind] = call.split(' ');
    return { crs, depart, kind, platform: '4' };
  });
  return { id, calls, ...options };
}

function addMinutes(clockTime, minutes) {
  const instant = Date.parse(`2000-01-01T${clockTime}Z`) + minutes * 60_000;
  return new Date(instant).toISOString().slice(11, 16);
}

/** Builds `count` half-hour runs from Reading to Paddington, each named by its departure time. */
export function createTrainSeries({ first, intervalMinutes, count, ...options }) {
  return Array.from({ length: count }, (_, index) => {
    const depart = addMinutes(first, index * intervalMinutes);
    return createTrain(depart, `RDG ${depart}, PAD ${addMinutes(depart, 30)}`, options);
  });
}

export function listDepartureTimes(board) {
  return board.services.map(({ stdFrom }) => stdFrom);
}
