import { getDistanceKm, getStation } from './stations';

/** A transfer between two stations, valid both ways from `startTime` to `endTime` (HHmm). */
export interface Link {
  mode: string;
  fromCrs: string;
  toCrs: string;
  minutes: number;
  startTime: string;
  endTime: string;
}

const ALL_DAY = { startTime: '0001', endTime: '2359' };
const DAYTIME = { startTime: '0530', endTime: '2359' };
const NIGHT = { startTime: '0001', endTime: '0529' };

const TUBE_STATIONS = 'PAD MYB EUS STP KGX MOG LST FST CST LBG BFR CHX WAT VIC VXH'.split(' ');
const TUBE_ACCESS_MINUTES = 5;
const TUBE_MINUTES_PER_KM = 2.5;
const NIGHT_TRANSFER_EXTRA_MINUTES = 10;

/** Each of `entries` is CRS-CRS:minutes. */
function parseLinks(mode: string, hours: typeof ALL_DAY, entries: string): Link[] {
  return entries.split(/\s+/).map((entry) => {
    const [fromCrs = '', toCrs = '', minutes] = entry.split(/[-:]/);
    return { mode, fromCrs, toCrs, minutes: Number(minutes), ...hours };
  });
}

const walkLinks = parseLinks(
  'WALK',
  ALL_DAY,
  `STP-KGX:2 EUS-STP:9 EUS-KGX:11 WAT-WAE:2 MOG-LST:7 LST-FST:10 BHM-BMO:8 BHM-BSW:11 GLC-GLQ:8
   LIV-LVC:7 WGN-WGW:3 WBQ-WAC:17 BDI-BDQ:12 WKF-WKK:18 CBE-CBW:18 MDE-MDW:12 ECR-WCY:13
   SOV-SOC:9 WNC-WNR:7 FNB-FNN:14 DKG-DPD:4 HKC-HAC:4 WHD-WHP:3 CTF-CFB:3 NNG-NCT:17 DCH-DCW:9
   FKG-FKK:18 EXD-EXC:15 SAC-SAA:22`,
);

function createCrossLondonLinks(fromCrs: string, toCrs: string): Link[] {
  if (walkLinks.some((link) => link.fromCrs === fromCrs && link.toCrs === toCrs)) return [];
  const distanceKm = getDistanceKm(getStation(fromCrs), getStation(toCrs));
  const minutes = Math.round(TUBE_ACCESS_MINUTES + distanceKm * TUBE_MINUTES_PER_KM);
  return [
    { mode: 'TUBE', fromCrs, toCrs, minutes, ...DAYTIME },
    { mode: 'TRANSFER', fromCrs, toCrs, minutes: minutes + NIGHT_TRANSFER_EXTRA_MINUTES, ...NIGHT },
  ];
}

export const links: readonly Link[] = [
  ...walkLinks,
  ...TUBE_STATIONS.flatMap((fromCrs, index) =>
    TUBE_STATIONS.slice(index + 1).flatMap((toCrs) => createCrossLondonLinks(fromCrs, toCrs)),
  ),
  ...parseLinks('METRO', DAYTIME, 'MAN-MCV:9 DGT-MCV:9 ALT-DGT:24 NCL-SUN:30 BSW-WVH:42'),
  ...parseLinks('BUS', DAYTIME, 'WOK-HWV:45 FEL-HXX:30 LUT-MKC:55 HWY-MAI:45 GAL-BWK:95'),
];
