import { defineCorridor, defineService } from '../corridor';

const TO_RUGBY = 'EUS WFJ MKC RUG';
const TO_CREWE = `${TO_RUGBY} NUN TAM LTV STA CRE`;
const TO_CARSTAIRS = `${TO_CREWE} WBQ WGN PRE LAN OXN PNR CAR LOC CRS`;
const TO_DONCASTER = 'KGX FPK SVG PBO GRA NNG RET DON';
const YORK_TO_EDINBURGH = 'YRK THI NTR DAR DHM CLS NCL MPT ALM BWK DUN EDB';
const TO_TRENT = 'STP LTN LUT BDM WEL KET MHR LEI LBO EMD';

export const intercityCorridors = [
  defineCorridor(
    'West Coast Main Line',
    `${TO_CARSTAIRS} MTH GLC`,
    defineService('VT', 'highSpeed', 11, { stops: 'EUS WBQ-CAR GLC' }),
    defineService('CS', 'sleeper', 16, {
      stops: 'EUS WFJ CAR CRS-GLC',
      headway: 24 * 60,
      firstMinutes: [23 * 60 + 45, 23 * 60 + 40],
      portion: 'CRS EDB',
    }),
  ),
  defineCorridor(
    'Euston to the West Midlands',
    `${TO_RUGBY} COV BHI BHM SAD WVH`,
    defineService('VT', 'highSpeed', 9),
  ),
  defineCorridor(
    'Euston to Manchester',
    `${TO_RUGBY} NUN LTV SOT MAC SPT MAN`,
    defineService('VT', 'highSpeed', 11, { stops: 'EUS MKC SOT-MAN' }),
  ),
  defineCorridor(
    'Euston to Liverpool',
    `${TO_CREWE} RUN LPY LIV`,
    defineService('VT', 'highSpeed', 9, { stops: 'EUS STA-RUN LIV' }),
  ),
  defineCorridor(
    'Euston to Chester',
    `${TO_CREWE} CTR`,
    defineService('VT', 'highSpeed', 5, { stops: 'EUS MKC CRE CTR', headway: 60 }),
  ),
  defineCorridor(
    'East Coast Main Line',
    `${TO_DONCASTER} ${YORK_TO_EDINBURGH}`,
    defineService('GR', 'highSpeed', 9, { stops: 'KGX YRK DAR NCL BWK EDB', firstMinutes: [0, 0] }),
    defineService('GR', 'highSpeed', 9, {
      stops: 'KGX SVG-YRK NTR-DHM NCL',
      firstMinutes: [6, 12],
    }),
  ),
  defineCorridor(
    "King's Cross to Leeds",
    `${TO_DONCASTER} WKF LDS`,
    defineService('GR', 'highSpeed', 9, { stops: 'KGX PBO DON-LDS', firstMinutes: [3, 15] }),
  ),
  defineCorridor(
    'Midland Main Line',
    `${TO_TRENT} LGE DBY CHD SHF`,
    defineService('EM', 'highSpeed', 7, { stops: 'STP LEI LBO LGE-SHF', platforms: 'STP:2' }),
  ),
  defineCorridor(
    'St Pancras to Nottingham',
    `${TO_TRENT} BEE NOT`,
    defineService('EM', 'highSpeed', 5, { stops: 'STP KET-NOT', platforms: 'STP:3' }),
  ),
  defineCorridor(
    'St Pancras to Corby',
    'STP LTN LUT BDM WEL KET COR',
    defineService('EM', 'intercity', 8, { platforms: 'STP:1' }),
  ),
  defineCorridor(
    'Cross Country Route',
    `PLY TOT NTA DWL EXD TVP TAU BWT BRI BPW CNM BMV BHM TAM BUT DBY CHD SHF WKF LDS
     ${YORK_TO_EDINBURGH}`,
    defineService('XC', 'intercity', 5, {
      stops: 'PLY-NTA EXD-TAU BRI-CNM BHM-YRK DAR DHM NCL ALM-EDB',
    }),
  ),
  defineCorridor(
    'Bournemouth to Manchester',
    'BMH BCU SOU SOA WIN BSK RDG GOR RAD OXF BAN LMS COV BHI BHM WVH STA SOT MAC SPT MAN',
    defineService('XC', 'intercity', 4, {
      stops: 'BMH-RDG OXF-MAN',
      headway: 60,
      firstMinutes: [45, 25],
      platforms: 'RDG:7/3 OXF:4/3',
    }),
  ),
  defineCorridor(
    'Edinburgh to Aberdeen',
    'EDB HYM INK KDY MNC LDY CUP LEU DEE CAN ARB MTS LAU STN PLN ABD',
    defineService('SR', 'fast', 5),
  ),
];
