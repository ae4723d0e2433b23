/** Each stop is "CRS HH:MM" with an optional platform. */
export function createTrain(id, stops, options = {}) {
  const calls = stops.map((stop) => {
    const [crs, depart, platform] = stop.split(' ');
    return { crs, depart, platform };
  });
  return { id, operatorCode: 'GW', carriages: 8, calls, ...options };
}

export const WEEKDAY_MORNINGS = { start: '07:00', end: '09:00', days: [1, 2, 3, 4, 5] };

export const toWork = { name: 'To work', legs: ['RDG>PAD'], spotlight: true };
export const toOxford = { name: 'Oxford office', legs: ['TWY>RDG', 'RDG>OXF'], spotlight: true };

export const paddingtonTrains = [
  createTrain('0802', ['SWI 07:29 3', 'DID 07:46 2', 'RDG 08:02 10', 'PAD 08:27 4']),
  createTrain('0817', ['RDG 08:17 11', 'SLO 08:31 3', 'PAD 08:48 9']),
  createTrain('0845', ['RDG 08:45 10', 'PAD 09:10 2']),
];

export const oxfordTrains = [
  createTrain('first', ['MAI 08:01 3', 'TWY 08:05 3', 'RDG 08:12 13', 'DID 08:35 2']),
  createTrain('onward', ['RDG 08:19 8', 'OXF 08:43 4', 'BAN 09:02 2']),
  createTrain('fallback', ['RDG 08:30 9', 'OXF 08:55 4']),
];
