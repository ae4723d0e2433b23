// Small replies in the staff feed's JSON, for cases that the stand-in cannot script.

export const SAMPLE_NOW = Date.parse('2027-01-12T08:00:00Z');

export function toCallTime(clockTime) {
  return `2027-01-12T${clockTime}:00`;
}

export function toInstant(clockTime) {
  return Date.parse(`${toCallTime(clockTime)}Z`);
}

export function createLocation(crs, clockTime, fields = {}) {
  const time = toCallTime(clockTime);
  return {
    locationName: `${crs} station`,
    tiploc: `${crs}TPL`,
    crs,
    isPass: false,
    isCancelled: false,
    platform: '2',
    platformIsHidden: false,
    sta: time,
    eta: time,
    arrivalType: 'Forecast',
    std: time,
    etd: time,
    departureType: 'Forecast',
    ...fields,
  };
}

export function createRow(fields = {}) {
  return {
    rid: '202701127000001',
    operator: 'Great Western Railway',
    operatorCode: 'GW',
    isPassengerService: true,
    isCancelled: false,
    origin: [{ locationName: 'Oxford', crs: 'OXF' }],
    destination: [{ locationName: 'London Paddington', crs: 'PAD' }],
    std: toCallTime('08:10'),
    etd: toCallTime('08:10'),
    departureType: 'Forecast',
    platform: '10',
    length: 9,
    formation: { serviceLoading: {} },
    subsequentLocations: [createLocation('SLO', '08:24'), createLocation('PAD', '08:40')],
    ...fields,
  };
}

export function createBoard(fields = {}) {
  return {
    generatedAt: '2027-01-12T08:00:00.1234567+00:00',
    locationName: 'Reading',
    crs: 'RDG',
    isTruncated: false,
    trainServices: [createRow()],
    ...fields,
  };
}

export function createService(fields = {}) {
  return {
    rid: '202701127000001',
    operator: 'Great Western Railway',
    operatorCode: 'GW',
    serviceType: 'train',
    locations: [
      createLocation('RDG', '08:10'),
      createLocation('SLO', '08:24'),
      createLocation('PAD', '08:40'),
    ],
    ...fields,
  };
}
