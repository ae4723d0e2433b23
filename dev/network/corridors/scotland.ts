import { defineCorridor, defineService } from '../corridor';

const TO_PAISLEY = 'GLC CDO HLE HLW PYG';
const TO_PORT_GLASGOW = `${TO_PAISLEY} PYJ BPT LGB WDL PTG`;
const TO_KILWINNING = `${TO_PAISLEY} JHN MIN HOZ LHW GLG DLY KWN`;
const TO_INVERKEITHING = 'EDB HYM SGL EGY DAM NQU INK';
const TO_STIRLING = 'GLQ BBG LNZ CRO LBT STG';

export const scotlandCorridors = [
  defineCorridor(
    'Edinburgh to Glasgow via Falkirk',
    'EDB HYM LIN PMT FKK CRO GLQ',
    defineService('SR', 'fast', 8, { headway: 15 }),
  ),
  defineCorridor(
    'Edinburgh to Helensburgh',
    `EDB HYM EDP UHA LSN BHG ARM BKR CAC DRU ADR COA CBS BAI EST GAR SLS CAY BLG HST GLQ CHC PTK
     HYN DMR DBE DBC DLR CDR CGD HLC`,
    defineService('SR', 'local', 6, { platforms: 'GLQ:8/9' }),
  ),
  defineCorridor(
    'Springburn to Balloch',
    `SPR BNL AXP DST BLG HST GLQ CHC PTK HYN ANL WES DMC DMY SIN DMR KPT BWG DBE DBC DLR RTN ALX
     BHC`,
    defineService('SR', 'metro', 6, { platforms: 'GLQ:8/9' }),
  ),
  defineCorridor(
    'Dalmuir to Larkhall',
    'DMR CYK YOK GRS SCH JOR HYN PTK EXG AND GLC AGS BDG DAK RUT CBL NTN BLT HNW HNC CTE MEY LRH',
    defineService('SR', 'metro', 6, { platforms: 'GLC:16/17' }),
  ),
  defineCorridor(
    'Milngavie to Motherwell',
    'MLN HLF BRN WES ANL HYN PTK EXG AND GLC AGS BDG DAK RUT CBL NTN BLT HNW HNC AIR MTH',
    defineService('SR', 'metro', 6, { platforms: 'GLC:16/17' }),
  ),
  defineCorridor(
    'Whifflet line',
    'GLC RUT CML MTV BIO BGI KWD WFF CBC',
    defineService('SR', 'metro', 3),
  ),
  defineCorridor(
    'Shotts line',
    'GLC CBL UDD BLH HLY CRF CEA HTW SHS FLD BRC ADW WCL LVG KKN CUH WTA KGE SLA HYM EDB',
    defineService('SR', 'local', 3),
  ),
  defineCorridor(
    'Glasgow to Lanark',
    'GLC CBL UDD BLH MTH SDM WSH CLU LNK',
    defineService('SR', 'local', 4),
  ),
  defineCorridor(
    'Cathcart Circle',
    'GLC PLE QPK COI MFL CCT LGS PWE SHL MAX PLW GLC',
    defineService('SR', 'metro', 3),
  ),
  defineCorridor(
    'Glasgow to Neilston',
    'GLC PLE QPK COI MFL CCT MUI WLM WCR PTT NEI',
    defineService('SR', 'metro', 4),
  ),
  defineCorridor(
    'Glasgow to Newton',
    'GLC PLE QPK COI MFL KGP CFF BUI KKH NTN',
    defineService('SR', 'metro', 3),
  ),
  defineCorridor(
    'East Kilbride',
    'GLC CMY PWW THB GFN CKS BUS THT HMY EKL',
    defineService('SR', 'metro', 4),
  ),
  defineCorridor(
    'Paisley Canal',
    'GLC DUM CKH MPK CKT HKH PCN',
    defineService('SR', 'metro', 3, { hasReplacementBuses: true }),
  ),
  defineCorridor(
    'Glasgow to Gourock',
    `${TO_PORT_GLASGOW} BGS CDY GKC GKW FTM GRK`,
    defineService('SR', 'local', 4),
  ),
  defineCorridor(
    'Glasgow to Wemyss Bay',
    `${TO_PORT_GLASGOW} WNL DFR BCN INP WMS`,
    defineService('SR', 'local', 4, { stops: 'GLC PYG BPT PTG-WMS' }),
  ),
  defineCorridor(
    'Glasgow to Ayr',
    `${TO_KILWINNING} IRV BSS TRN PRA PTW NOA AYR`,
    defineService('SR', 'outer', 7, { stops: 'GLC PYG JHN KWN-AYR' }),
  ),
  defineCorridor(
    'Glasgow to Largs',
    `${TO_KILWINNING} STV SLT ASB WKB FRL LAR`,
    defineService('SR', 'local', 4, { stops: 'GLC PYG-LAR' }),
  ),
  defineCorridor(
    'Glasgow South Western',
    'GLC CMY PWW KNS PTL NIT BRR DNL STT KLM KMK AUK NCK KRK SQH DMF ANN GEA CAR',
    defineService('SR', 'local', 2),
  ),
  defineCorridor(
    'Stranraer line',
    'KMK TRN PTW AYR MAY GIR BRL STR',
    defineService('SR', 'rural', 2),
  ),
  defineCorridor(
    'Maryhill line',
    'GLQ ASF PPK GSC SUM MYH KVD ANL',
    defineService('SR', 'metro', 2),
  ),
  defineCorridor(
    'Cumbernauld line',
    'GLQ SPR RRN SPS GRH GRL CUB CMO FKG',
    defineService('SR', 'local', 3),
  ),
  defineCorridor('Glasgow to Alloa', `${TO_STIRLING} ALO`, defineService('SR', 'local', 4)),
  defineCorridor(
    'Edinburgh to Dunblane',
    'EDB HYM EDP LIN PMT FKG CMO LBT STG BEA DBL',
    defineService('SR', 'local', 4),
  ),
  defineCorridor(
    'Glasgow to Aberdeen',
    `${TO_STIRLING} DBL GLE PTH ING DEE BYF BSI MON BYL GOF CAN ARB MTS STN ABD`,
    defineService('SR', 'fast', 5, { stops: 'GLQ STG-DEE ARB-ABD' }),
    defineService('SR', 'local', 2, { stops: 'DEE-ARB' }),
  ),
  defineCorridor(
    'Fife Circle',
    `${TO_INVERKEITHING} DAG AUR BTS KGH KDY GLT CDD LCG COW DFL DFE ROS INK NQU DAM EGY SGL HYM
     EDB`,
    defineService('SR', 'local', 3),
  ),
  defineCorridor(
    'Levenmouth',
    `${TO_INVERKEITHING} KDY CBX LEV`,
    defineService('SR', 'local', 3, { stops: 'EDB HYM EGY INK-LEV' }),
  ),
  defineCorridor(
    'Borders Railway',
    'EDB BSU NEW SFI EKB NEG GBG SOI GAL TWB',
    defineService('SR', 'metro', 3),
  ),
  defineCorridor('North Berwick', 'EDB MUB WAF PST LND DRM NBW', defineService('SR', 'local', 4)),
  defineCorridor('Edinburgh to Berwick', 'EDB MUB ELT DUN RSN BWK', defineService('TP', 'fast', 5)),
  defineCorridor(
    'Highland Main Line',
    'EDB HYM INK KDY MNC LDY PTH DKD PIT BLA DLW NWR KIN AVM CAG INV',
    defineService('SR', 'regional', 5),
  ),
  defineCorridor(
    'Aberdeen to Inverness',
    'ABD DYC KTR INR INS HNT KEH ELG FOR NRN IVA INV',
    defineService('SR', 'regional', 4),
  ),
  defineCorridor(
    'Far North',
    `INV BEL MOO CBD DIN ASS IGD FRN TAI ARD CUA INH LRG ROG GOL DNO BRA HMS KIL KBC FRS ABC SCT
     GGJ THS GGJ WCK`,
    defineService('SR', 'rural', 2),
  ),
  defineCorridor(
    'Kyle line',
    'INV BEL MOO CBD DIN GVE LCC AAT ACN ACH STC ATT STF DCG PLK DRN KYL',
    defineService('SR', 'rural', 2),
  ),
  defineCorridor(
    'West Highland',
    `GLQ DMR DBC HLU GCH ART AUI CNR UTY BRO RAN CRR TUL RYB SBR FTW BNV CPA LHE LCS GLF LCL BSL
     ARG MRR MLG`,
    defineService('SR', 'rural', 4, { portion: 'CNR TYL DAL LHA FOC TAY CON OBN' }),
  ),
  defineCorridor(
    'Carstairs line',
    'GLC MTH WSH CLU CRS KKN HYM EDB',
    defineService('SR', 'outer', 4),
  ),
];
