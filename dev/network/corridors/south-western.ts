import { defineCorridor, defineService } from '../corridor';

const TO_RAYNES_PARK = 'WAT VXH CLJ EAD WIM RAY';
const TO_SURBITON = `${TO_RAYNES_PARK} NEM BRS SUR`;
const TO_WOKING = `${TO_SURBITON} ESH HER WAL WYB BFN WBY WOK`;
const TO_BASINGSTOKE = `${TO_WOKING} BKO FNB FLE WNF HOK BSK`;
const TO_BARNES = 'WAT VXH QRB CLJ WNT PUT BNS';
const TO_STAINES = `${TO_BARNES} MTL NSH RMD SMG TWI WTN FEL AFS SNS`;
const FAST_PLATFORMS = 'CLJ:9/7 WOK:4/2';
const SLOW_PLATFORMS = 'VXH:8/7 CLJ:11/10 WIM:8/5';
const WINDSOR_PLATFORMS = 'VXH:3/2 CLJ:5/3 RDG:4';

export const southWesternCorridors = [
  defineCorridor(
    'South West Main Line',
    `${TO_BASINGSTOKE} MIC WIN SHW ESL SOA SWG SDN SOU MBK RDB TTN ANF BEU BCU SWY NWM HNA CHR
     POK BMH BSM PKS POO HAM HOL WRM WOO MTN DCH UPW WEY`,
    defineService('SW', 'intercity', 10, {
      stops: 'WAT CLJ BSK WIN SOA SOU BCU BMH-WEY',
      platforms: FAST_PLATFORMS,
    }),
    defineService('SW', 'outer', 8, {
      stops: 'WAT CLJ SUR WAL WYB WOK-WIN',
      platforms: FAST_PLATFORMS,
    }),
    defineService('SW', 'local', 4, { stops: 'WIN-BMH' }),
  ),
  defineCorridor(
    'Portsmouth Direct',
    `${TO_WOKING} WPL GLD FNC GOD MLF WTY HSL LIP LIS PTR RLN HAV BDH HLS FTN PMS PMH`,
    defineService('SW', 'fast', 12, {
      stops: 'WAT WOK GLD GOD HSL PTR HAV FTN-PMH',
      platforms: FAST_PLATFORMS,
    }),
    defineService('SW', 'outer', 8, { stops: 'WAT CLJ WOK-PMS', platforms: FAST_PLATFORMS }),
    defineService('SW', 'local', 10, { stops: 'WAT-WIM SUR-WOK', platforms: SLOW_PLATFORMS }),
  ),
  defineCorridor(
    'West of England',
    `${TO_BASINGSTOKE} OVR WCH ADV GRT SAL TIS GIL TMC SHE YVJ CKN AXM HON FNT WHM CBK PIN EXC
     EXD`,
    defineService('SW', 'fast', 6, { stops: 'WAT CLJ WOK BSK-EXD', platforms: FAST_PLATFORMS }),
  ),
  defineCorridor(
    'Alton',
    `${TO_WOKING} BKO AHV AHT FNH BTY AON`,
    defineService('SW', 'outer', 8, { stops: 'WAT CLJ SUR WBY-AON', platforms: FAST_PLATFORMS }),
  ),
  defineCorridor(
    'Hampton Court',
    `${TO_SURBITON} THD HMC`,
    defineService('SW', 'metro', 8, { platforms: SLOW_PLATFORMS }),
  ),
  defineCorridor(
    'Guildford via Cobham',
    `${TO_SURBITON} HYW CLG OXS CSD EFF HSY CLA LRD GLD`,
    defineService('SW', 'local', 10, { stops: 'WAT-WIM SUR-GLD', platforms: SLOW_PLATFORMS }),
  ),
  defineCorridor(
    'Guildford via Epsom',
    `${TO_RAYNES_PARK} MOT WCP SNL EWW EPS AHD LHD BKA EFF HSY CLA LRD GLD`,
    defineService('SW', 'local', 10, { platforms: SLOW_PLATFORMS }),
  ),
  defineCorridor(
    'Chessington',
    `${TO_RAYNES_PARK} MOT MAL TOL CSN CSS`,
    defineService('SW', 'metro', 8, { platforms: SLOW_PLATFORMS }),
  ),
  defineCorridor(
    'Shepperton',
    `${TO_RAYNES_PARK} NEM NBT KNG HMW TED FLW HMP KMP SUU UPH SHP`,
    defineService('SW', 'metro', 10, { platforms: SLOW_PLATFORMS }),
  ),
  defineCorridor(
    'Kingston loop',
    `${TO_RAYNES_PARK} NEM NBT KNG HMW TED STW TWI SMG RMD NSH MTL BNS PUT WNT CLJ QRB VXH WAT`,
    defineService('SW', 'metro', 8),
  ),
  defineCorridor(
    'Weybridge via Hounslow',
    `${TO_BARNES} BNI CHK KWB BFD SYL ISL HOU FEL AFS SNS EGH VIR CHY ASN WYB`,
    defineService('SW', 'metro', 8, { platforms: WINDSOR_PLATFORMS }),
  ),
  defineCorridor(
    'Waterloo to Windsor',
    `${TO_STAINES} WRY SNY DAT WNR`,
    defineService('SW', 'metro', 10, {
      stops: 'WAT VXH CLJ PUT RMD TWI-WNR',
      platforms: WINDSOR_PLATFORMS,
    }),
  ),
  defineCorridor(
    'Waterloo to Reading',
    `${TO_STAINES} EGH VIR LNG SNG ACT MAO BCE WKM WNS WTI EAR RDG`,
    defineService('SW', 'local', 10, {
      stops: 'WAT VXH CLJ RMD TWI FEL SNS-RDG',
      platforms: WINDSOR_PLATFORMS,
    }),
  ),
  defineCorridor(
    'Ascot to Guildford',
    'ACT BAG CAM FML AHV AHT ASH WAN GLD',
    defineService('SW', 'local', 4),
  ),
  defineCorridor(
    'Southampton to Portsmouth',
    'SOU SDN BTE WLS SHO NTL HME BUO SNW FRM PTC CSA HLS FTN PMS',
    defineService('SW', 'local', 4),
  ),
  defineCorridor(
    'Winchester to Portsmouth',
    'WIN ESL HDE BOE FRM PTC CSA FTN PMS PMH',
    defineService('SW', 'local', 5),
  ),
  defineCorridor(
    'Salisbury to Southampton',
    'SAL DEN DBG ROM CFR ESL SOA SWG SDN SOU',
    defineService('SW', 'local', 2),
  ),
  defineCorridor(
    'Lymington branch',
    'BCU LYT LYP',
    defineService('SW', 'rural', 4, { hasReplacementBuses: true }),
  ),
  defineCorridor('Island Line', 'RYP RYD RYR SAB BDN SAN LKE SHN', defineService('IL', 'rural', 2)),
  defineCorridor('Portsmouth to Ryde ferry', 'PMH RYP', defineService('SW', 'ferry', 0)),
];
