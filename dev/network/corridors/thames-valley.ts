import { defineCorridor, defineService } from '../corridor';

const TO_HAYES = 'PAD AML EAL WEA HAN STL HAY';
const TO_READING = `${TO_HAYES} WDT IVR LNY SLO BNM TAP MAI TWY RDG`;
const TO_DIDCOT = `${TO_READING} TLH PAN GOR CHO DID`;
const READING_TO_BEDWYN = 'RDW THE AMT MDG THA NRC NBY KIT HGD BDW';
const FROM_ABBEY_WOOD = 'ABW WWC CUS CWX ZLW LST ZFD TCR BDS';
const RELIEF_PLATFORMS = 'EAL:3/4 WEA:3/4 STL:3/4 HAY:3/4 WDT:3/4 SLO:4/5 MAI:3/4 TWY:3/4';

export const thamesValleyCorridors = [
  defineCorridor(
    'Elizabeth line to Reading',
    `${FROM_ABBEY_WOOD} ${TO_READING}`,
    defineService('XR', 'outer', 9, {
      stops: 'ABW-PAD EAL STL-RDG',
      headway: 15,
      firstMinutes: [4, 8],
      platforms: `LST:B/A PAD:B/A ${RELIEF_PLATFORMS} RDG:14`,
    }),
  ),
  defineCorridor(
    'Heathrow',
    `${FROM_ABBEY_WOOD} ${TO_HAYES} HXX HWV`,
    defineService('XR', 'local', 9, {
      headway: 15,
      platforms: `LST:B/A PAD:B/A ${RELIEF_PLATFORMS}`,
    }),
    defineService('HX', 'fast', 8, {
      stops: 'PAD HXX HWV',
      headway: 15,
      firstMinutes: [10, 12],
      platforms: 'PAD:7 HWV:3',
    }),
  ),
  defineCorridor(
    'Paddington to Didcot',
    TO_DIDCOT,
    defineService('GW', 'outer', 8, {
      stops: 'PAD SLO MAI-DID',
      firstMinutes: [5, 23],
      platforms: `PAD:11/12 ${RELIEF_PLATFORMS} RDG:12/15 DID:3`,
    }),
  ),
  defineCorridor(
    'Oxford and the Cotswolds',
    `${TO_DIDCOT} APF CUM RAD OXF HND CME FIN CBY AUW SIP KGM MIM HYB EVE PSH WOP WOS WOF MVL GMV`,
    defineService('GW', 'intercity', 9, {
      stops: 'PAD RDG OXF',
      firstMinutes: [16, 10],
      platforms: 'PAD:9/10 RDG:9/10 OXF:4/3',
    }),
    defineService('GW', 'intercity', 5, {
      stops: 'PAD SLO RDG DID OXF HND CBY KGM-GMV',
      headway: 60,
      firstMinutes: [53, 8],
      platforms: 'PAD:8 SLO:2/3 RDG:8/11 DID:3/4 OXF:4/3',
    }),
    defineService('GW', 'local', 3, { stops: 'DID-MIM', platforms: 'DID:5 OXF:4/3' }),
    defineService('GW', 'local', 3, { stops: 'MIM-WOF' }),
  ),
  defineCorridor(
    'Great Western Main Line',
    `${TO_DIDCOT} SWI CPM BTH OLF KYN BRI`,
    defineService('GW', 'highSpeed', 9, {
      stops: 'PAD RDG DID-BTH BRI',
      firstMinutes: [0, 15],
      platforms: 'PAD:3/4 RDG:9/10 DID:1/2 SWI:4/3 BTH:1/2 BRI:13',
    }),
  ),
  defineCorridor(
    'South Wales Main Line',
    `${TO_DIDCOT} SWI BPW STJ NWP CDF BGN PTA NTH SWA`,
    defineService('GW', 'highSpeed', 10, {
      stops: 'PAD RDG SWI BPW NWP-SWA',
      firstMinutes: [12, 12],
      platforms: 'PAD:2/5 RDG:8/10 SWI:4/3 CDF:3/1',
    }),
  ),
  defineCorridor(
    'Paddington to Penzance',
    `${TO_READING} ${READING_TO_BEDWYN} PEW WSB CLC TAU TVP EXD DWL TGM NTA TOT IVY PLY STS SGM
     LSK BOD LOS PAR SAU TRU RED CBN HYL SER PNZ`,
    defineService('GW', 'intercity', 9, {
      stops: 'PAD RDG TAU-EXD NTA TOT PLY LSK BOD PAR-CBN SER PNZ',
      headway: 60,
      firstMinutes: [3, 24],
      platforms: 'PAD:1 RDG:7/11 EXD:4/5',
    }),
    defineService('GW', 'intercity', 9, {
      stops: 'PAD RDG NBY PEW-TOT PLY',
      headway: 60,
      firstMinutes: [35, 57],
      platforms: 'PAD:1 RDG:7/11 EXD:4/5',
    }),
  ),
  defineCorridor(
    'Kennet Valley',
    `RDG ${READING_TO_BEDWYN} PEW WSB`,
    defineService('GW', 'outer', 4, { platforms: 'RDG:1' }),
  ),
  defineCorridor(
    'Reading to Basingstoke',
    'RDG RDW RGP MOR BMY BSK',
    defineService('GW', 'local', 3, { platforms: 'RDG:2 BSK:5' }),
  ),
  defineCorridor(
    'Henley branch',
    'TWY WGV SHI HOT',
    defineService('GW', 'rural', 2, {
      platforms: 'TWY:5 WGV:1 SHI:1 HOT:1',
      hasReplacementBuses: true,
    }),
  ),
  defineCorridor(
    'Marlow branch',
    'MAI FZP COO BNE MLW',
    defineService('GW', 'rural', 2, { platforms: 'MAI:5 MLW:1', hasReplacementBuses: true }),
  ),
  defineCorridor(
    'Windsor branch',
    'SLO WNC',
    defineService('GW', 'rural', 2, { headway: 15, platforms: 'SLO:1 WNC:1' }),
  ),
  defineCorridor('Greenford branch', 'WEA DRG CBP SGN GFD', defineService('GW', 'rural', 2)),
  defineCorridor(
    'North Downs',
    'RDG WKM CRN SND BAW FNN NCM ASH WAN GLD SFR CHL GOM DKT DPD BTO REI RDH GTW',
    defineService('GW', 'local', 3, { platforms: 'RDG:5' }),
  ),
  defineCorridor('Cherwell Valley', 'OXF TAC HYD KGS BAN', defineService('GW', 'local', 2)),
  defineCorridor('Reading to Heathrow coach', 'RDG HWV HXX', defineService('GW', 'coach', 0)),
];
