import { defineCorridor, defineService } from '../corridor';

const TO_ALEXANDRA_PALACE = 'MOG OLD EXR HHY DYP FPK HGY HRN AAP';
const EAST_LONDON_LINE = 'DLJ HGG HOX SDC ZLW SDE WPE ROE ZCW SQE';
const TO_WILLESDEN = 'SRA HKW HMN HKC DLK CNN HHY CIR CMD KTW GPO HDH FNY WHD BSY BSP KNR WIJ';
const TO_EDMONTON = 'LST BET CBH LOF HAC REC SKW SMH SVS BCV WHL SLV EDR';
const TO_PRINCES_RISBOROUGH = 'MYB WCX SUD SDH NLT SRU WRU DNM DGC GER SRG BCF HWY SDR PRR';

export const northLondonCorridors = [
  defineCorridor(
    'Mildmay line to Richmond',
    `${TO_WILLESDEN} ACC SAT GUN KWG RMD`,
    defineService('LO', 'metro', 5, { platforms: 'SRA:1', headway: 15 }),
  ),
  defineCorridor(
    'Mildmay line to Clapham Junction',
    `${TO_WILLESDEN} SPB KPA WBP IMW CLJ`,
    defineService('LO', 'metro', 5, { platforms: 'SRA:2 CLJ:1', headway: 15 }),
  ),
  defineCorridor(
    'Windrush line to West Croydon',
    `HHY CNN ${EAST_LONDON_LINE} NXG BCY HPA FOH SYD PNW ANZ NWD WCY`,
    defineService('LO', 'metro', 5, { headway: 15 }),
  ),
  defineCorridor(
    'Windrush line to Clapham Junction',
    `${EAST_LONDON_LINE} QRP PMR DMK CLP WWR CLJ`,
    defineService('LO', 'metro', 5, { platforms: 'CLJ:2', headway: 15 }),
  ),
  defineCorridor(
    'Lioness line',
    'EUS SOH KBN QPW KNL WIJ HDN SBP WMB NWB SOK KNT HRW HDL HTE CPK BSH WFH WFJ',
    defineService('LO', 'metro', 4, { platforms: 'EUS:9', headway: 15 }),
  ),
  defineCorridor(
    'Suffragette line',
    'GPO UHL CRH HRY STO BHO WMW LEM LER WNP WGR BKG BGV',
    defineService('LO', 'metro', 4, { headway: 15 }),
  ),
  defineCorridor(
    'Weaver line to Enfield Town',
    `${TO_EDMONTON} BHK ENF`,
    defineService('LO', 'metro', 8, { platforms: 'LST:1' }),
  ),
  defineCorridor(
    'Weaver line to Cheshunt',
    `${TO_EDMONTON} SBU TUR TEO CHN`,
    defineService('LO', 'metro', 8, { platforms: 'LST:1' }),
  ),
  defineCorridor(
    'Weaver line to Chingford',
    'LST BET HAC CPT SJS WHC WST HIP CHI',
    defineService('LO', 'metro', 8, { platforms: 'LST:2', headway: 15 }),
  ),
  defineCorridor(
    'Liberty line',
    'RMF EMP UPM',
    defineService('LO', 'metro', 4, { hasReplacementBuses: true }),
  ),
  defineCorridor(
    'Moorgate to Welwyn',
    `${TO_ALEXANDRA_PALACE} NSG OKL NBA HDW PBR BPK WMG HAT WGC`,
    defineService('GN', 'local', 6, { headway: 15 }),
  ),
  defineCorridor(
    'Hertford loop',
    `${TO_ALEXANDRA_PALACE} BOP PAL WIH GPK ENC GDH CWH CUF BAY HFN WAS SVG`,
    defineService('GN', 'local', 6),
  ),
  defineCorridor(
    'Cambridge and the Fens',
    `KGX FPK PBR HAT WGC WLW KBW SVG HIT LET BDK AWM RYS MEL STH FXN CMS CBG CMB WBC ELY LTP DOW
     WTG KLN`,
    defineService('GN', 'intercity', 8, { stops: 'KGX CMS-KLN', platforms: 'KGX:9 CBG:4/1' }),
    defineService('GN', 'outer', 8, { stops: 'KGX-CBG', platforms: 'KGX:10 CBG:2' }),
  ),
  defineCorridor(
    'Euston to Northampton',
    `EUS HRW BSH WFJ KGL APS HML BKM TRI CED LBZ BLY MKC WOL NMP LBK RUG COV CNL THL BKW HIA BHI
     MGN BHM`,
    defineService('LM', 'outer', 8, { stops: 'EUS-MKC' }),
    defineService('LM', 'intercity', 8, { stops: 'EUS WFJ LBZ-BHM' }),
  ),
  defineCorridor(
    'Abbey line',
    'WFJ WFN GSN BWO HWW PKT SAA',
    defineService('LM', 'rural', 4, { hasReplacementBuses: true }),
  ),
  defineCorridor(
    'Marston Vale',
    'BLY FEN BWB WOB APG RID LID MLB SWR KMH BSJ BDM',
    defineService('LM', 'rural', 2),
  ),
  defineCorridor(
    'Chiltern Main Line',
    `${TO_PRINCES_RISBOROUGH} HDM BCS KGS BAN LMS WRW WRP HTN LPW DDG SOL BMO BSW`,
    defineService('CH', 'intercity', 6, { stops: 'MYB HWY BCS BAN-WRP DDG-BSW' }),
  ),
  defineCorridor(
    'Marylebone to Oxford',
    `${TO_PRINCES_RISBOROUGH} HDM BIT ISP OXP OXF`,
    defineService('CH', 'intercity', 5, { stops: 'MYB GER BCF HWY PRR-OXF', platforms: 'OXF:1' }),
  ),
  defineCorridor(
    'Aylesbury via High Wycombe',
    `${TO_PRINCES_RISBOROUGH} MRS LTK AYS`,
    defineService('CH', 'local', 3),
  ),
  defineCorridor(
    'Aylesbury via Amersham',
    'MYB HOH RIC CLW CFO AMR GMN WND SKM AYS AVP',
    defineService('CH', 'local', 4),
  ),
];
