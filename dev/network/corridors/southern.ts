import { defineCorridor, defineService } from '../corridor';

const TO_BALHAM = 'VIC BAK CLJ WSW BAL';
const TO_CROYDON = `${TO_BALHAM} SRC NRB TTH SRS ECR`;
const CROYDON_TO_THREE_BRIDGES = 'SCY PUO PUR CDS MHM RDH ELD SAF HOR GTW TBD';
const TO_WIVELSFIELD = `${TO_CROYDON} ${CROYDON_TO_THREE_BRIDGES} BAB HHE WVF`;
const TO_NORWOOD = 'LBG NXG BCY HPA FOH SYD PNW ANZ NWD';
const THAMESLINK_CORE = 'STP ZFD CTK BFR';
const FROM_ST_ALBANS = `SAC RDT ELS MIL HEN BCZ CRI WHP KTN ${THAMESLINK_CORE}`;
const HOVE_TO_ANGMERING = 'HOV AGT PLD FSG SWK SSE LAC EWR WRH WWO DUR GBS ANG';
const BARNHAM_TO_HAVANT = 'BAA CCH FSB BOH NUT SOB EMS WBL HAV';
const FAST_PLATFORMS = 'CLJ:13/12 ECR:3/1';
const SLOW_PLATFORMS = 'CLJ:15/14';
const THAMESLINK_PLATFORMS = 'STP:A/B ZFD:3/4 BFR:1/2 LBG:4/5';

export const southernCorridors = [
  defineCorridor(
    'Brighton Main Line',
    `${TO_WIVELSFIELD} BUG HSK PRP BTN`,
    defineService('GX', 'fast', 12, { stops: 'VIC GTW HHE BTN', platforms: 'VIC:13' }),
    defineService('SN', 'fast', 8, {
      stops: 'VIC CLJ ECR GTW HHE BUG-BTN',
      platforms: FAST_PLATFORMS,
    }),
  ),
  defineCorridor(
    'Victoria to the Sussex coast',
    `${TO_WIVELSFIELD} PMP CBR LWS PLG HMD EBN`,
    defineService('SN', 'fast', 12, {
      stops: 'VIC CLJ ECR GTW HHE-EBN',
      portion: 'HHE PRP HOV PLD SSE LAC WRH WWO DUR GBS ANG LIT',
      platforms: FAST_PLATFORMS,
    }),
  ),
  defineCorridor(
    'Arun Valley',
    `${TO_CROYDON} ${CROYDON_TO_THREE_BRIDGES} CRW HRH PUL ARU ${BARNHAM_TO_HAVANT} FTN PMS PMH`,
    defineService('SN', 'fast', 8, {
      stops: 'VIC CLJ ECR GTW-HRH BAA CCH HAV-PMH',
      portion: 'HRH CHH BIG PUL AMY ARU FOD BAA BOG',
      platforms: FAST_PLATFORMS,
    }),
  ),
  defineCorridor(
    'Bedford to Brighton',
    `BDM FLT HLN LEA LUT LTN HPD ${FROM_ST_ALBANS} LBG ECR GTW TBD BAB HHE WVF BUG HSK PRP BTN`,
    defineService('TL', 'outer', 12, {
      stops: 'BDM-SAC WHP STP-BTN',
      platforms: THAMESLINK_PLATFORMS,
      headway: 15,
    }),
  ),
  defineCorridor(
    'Peterborough to Horsham',
    `PBO HUN SNO SDY BIW ARL HIT SVG FPK ${THAMESLINK_CORE} LBG ECR ${CROYDON_TO_THREE_BRIDGES}
     CRW IFI FGT LVN HRH`,
    defineService('TL', 'outer', 12, { stops: 'PBO-ECR CDS-HRH', platforms: THAMESLINK_PLATFORMS }),
  ),
  defineCorridor(
    'Cambridge to Brighton',
    `CBG CMS RYS AWM BDK LET HIT SVG FPK ${THAMESLINK_CORE} LBG ECR GTW TBD HHE BUG BTN`,
    defineService('TL', 'outer', 12, { platforms: THAMESLINK_PLATFORMS }),
  ),
  defineCorridor(
    'Sutton via Wimbledon',
    `${FROM_ST_ALBANS} EPH LGJ HNH TUH STE TOO HYR WIM WBO SMO MDS SIH SUC WSU SUO`,
    defineService('TL', 'local', 8, { platforms: `${THAMESLINK_PLATFORMS} WIM:9` }),
  ),
  defineCorridor(
    'Sutton via Mitcham',
    `${FROM_ST_ALBANS} EPH LGJ HNH TUH STE MTC MIJ HCB CSH SUO`,
    defineService('TL', 'local', 8, { platforms: THAMESLINK_PLATFORMS }),
  ),
  defineCorridor(
    'Catford loop',
    'BFR EPH DMK PMR NHD CFT CTF BGM BEC RVB SRT BMS BKL SMY SAY EYN SEH OTF BBL SEV',
    defineService('TL', 'local', 8, { platforms: 'BFR:3' }),
  ),
  defineCorridor(
    'Mole Valley',
    `${TO_BALHAM} MTC MIJ HCB CSH SUO CHE EWE EPS AHD LHD BXW DKG HLM OLY WNH HRH`,
    defineService('SN', 'local', 8, { stops: 'VIC CLJ BAL-HRH', platforms: SLOW_PLATFORMS }),
  ),
  defineCorridor(
    'Epsom Downs',
    `${TO_BALHAM} SRC NRB TTH SRS WCY WDO WLT CSB SUO BLM BAD EPD`,
    defineService('SN', 'metro', 10, { platforms: SLOW_PLATFORMS, headway: 15 }),
  ),
  defineCorridor(
    'Crystal Palace',
    `${TO_BALHAM} SRH WNW GIP CYP SYD FOH HPA BCY NXG LBG`,
    defineService('SN', 'metro', 8, { platforms: SLOW_PLATFORMS }),
  ),
  defineCorridor(
    'Beckenham Junction',
    'LBG SBM QRP PMR EDW NDL TUH WNW GIP CYP BIK BKJ',
    defineService('SN', 'metro', 8),
  ),
  defineCorridor(
    'Caterham',
    `${TO_NORWOOD} ECR SCY PUO PUR KLY WHY WHS CAT`,
    defineService('SN', 'local', 10, {
      stops: 'LBG NWD-CAT',
      portion: 'PUR RHM CDN WME CHP KND TAD TAT',
    }),
  ),
  defineCorridor(
    'East Grinstead',
    `${TO_CROYDON} SNR RDD UWL WOH OXT HUR LFD DMS EGR`,
    defineService('SN', 'local', 12, { stops: 'VIC CLJ ECR-EGR', platforms: FAST_PLATFORMS }),
  ),
  defineCorridor(
    'Uckfield',
    `${TO_NORWOOD} ECR OXT HUR EBT HEV CWN AHS ERI COH BXD UCK`,
    defineService('SN', 'local', 6, { stops: 'LBG ECR-UCK' }),
  ),
  defineCorridor(
    'West London',
    'ECR SRS TTH NRB SRC BAL WSW CLJ IMW WBP KPA SPB WMB HRW WFJ',
    defineService('SN', 'metro', 8, { platforms: 'CLJ:16/17', headway: 60 }),
  ),
  defineCorridor(
    'Redhill to Tonbridge',
    'RDH NUF GDN EBR PHR LIH TON',
    defineService('SN', 'local', 4),
  ),
  defineCorridor(
    'West Coastway',
    `BTN ${HOVE_TO_ANGMERING} FOD ${BARNHAM_TO_HAVANT} CSA FRM SNW SOU`,
    defineService('SN', 'local', 4),
  ),
  defineCorridor(
    'East Coastway',
    'BTN LRB MCB FMR LWS GLY BRK PLG HMD EBN PEV PEB NSB COB CLL BEX SLQ HGS ORE',
    defineService('SN', 'local', 4),
  ),
  defineCorridor(
    'Seaford',
    'BTN LRB MCB FMR LWS SEE NVN NVH BIP SEF',
    defineService('SN', 'metro', 4),
  ),
  defineCorridor(
    'Marshlink',
    'HGS ORE TOK DLH WSE RYE APD HMT AFK',
    defineService('SN', 'local', 3),
  ),
];
