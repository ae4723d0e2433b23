import { defineCorridor, defineService } from '../corridor';

const TO_SHENFIELD = 'LST SRA RMF SNF';
const TO_WITHAM = `${TO_SHENFIELD} INT CHM BPA HAP WTM`;
const TO_COLCHESTER = `${TO_WITHAM} KEL MKT COL`;
const TO_BARKING = 'FST LHS WEH BKG';
const MAIN_LINE_PLATFORMS = 'SRA:10/9';

export const angliaCorridors = [
  defineCorridor(
    'Elizabeth line to Shenfield',
    'PAD BDS TCR ZFD LST ZLW SRA MYL FOG MNP IFD SVK GMY CTH RMF GDP HRO BRE SNF',
    defineService('XR', 'local', 9, { platforms: 'PAD:A/B LST:A/B SRA:8/5', headway: 10 }),
  ),
  defineCorridor(
    'Great Eastern Main Line',
    `${TO_COLCHESTER} MNG IPS NMT SMK DIS NRW`,
    defineService('LE', 'intercity', 12, {
      stops: 'LST SRA CHM COL-IPS SMK-NRW',
      platforms: MAIN_LINE_PLATFORMS,
    }),
  ),
  defineCorridor(
    'Clacton',
    `${TO_COLCHESTER} HYH WIV TLS CLT`,
    defineService('LE', 'outer', 10, {
      stops: 'LST SRA SNF-BPA WTM-COL WIV-CLT',
      platforms: MAIN_LINE_PLATFORMS,
    }),
  ),
  defineCorridor(
    'Braintree',
    `${TO_WITHAM} WNY CES BTP BTR`,
    defineService('LE', 'outer', 10, { stops: 'LST SRA SNF-BTR', platforms: MAIN_LINE_PLATFORMS }),
  ),
  defineCorridor(
    'Southend Victoria',
    `${TO_SHENFIELD} BIC WIC RLG HOC RFD SIA PRL SOV`,
    defineService('LE', 'outer', 10, { platforms: MAIN_LINE_PLATFORMS }),
  ),
  defineCorridor(
    'Walton branch',
    'COL CET HYH WIV ALR GRB WEE TLS KBX FRI WON',
    defineService('LE', 'local', 5),
  ),
  defineCorridor('Crouch Valley', 'WIC BLB SOF NFA ALN BUU SMN', defineService('LE', 'local', 5)),
  defineCorridor(
    'Sudbury branch',
    'MKT CWC BUE SUY',
    defineService('LE', 'rural', 3, { hasReplacementBuses: true }),
  ),
  defineCorridor('Harwich branch', 'MNG MIS WRB HPQ DVC HWC', defineService('LE', 'local', 5)),
  defineCorridor('Felixstowe branch', 'IPS WFI DBR TRM FLX', defineService('LE', 'rural', 3)),
  defineCorridor(
    'East Suffolk',
    'IPS WFI WDB MES WCM SAX DSM HAS BRP BCC OUS LWT',
    defineService('LE', 'rural', 3),
  ),
  defineCorridor(
    'Ipswich to Cambridge',
    'IPS NMT SMK ESW TRS BSE KNE NMK DUL CBG',
    defineService('LE', 'local', 4),
  ),
  defineCorridor(
    'Ipswich to Peterborough',
    'IPS SMK BSE SOJ ELY MNE MCH WLE PBO',
    defineService('LE', 'regional', 4),
  ),
  defineCorridor(
    'Breckland',
    'NRW WMD SPN ATL ECS HRD TTF BND LAK SPP ELY CMB CBG',
    defineService('LE', 'outer', 4),
  ),
  defineCorridor(
    'Bittern line',
    'NRW SAH HXM WRT NWA GNT RNR CMR WRN SHM',
    defineService('LE', 'rural', 3),
  ),
  defineCorridor(
    'Norwich to Great Yarmouth',
    'NRW BGA BDA LGD ACL GYM',
    defineService('LE', 'rural', 4),
  ),
  defineCorridor(
    'Norwich to Lowestoft',
    'NRW BDA BUC CNY REE HAD SYT OUN LWT',
    defineService('LE', 'rural', 3),
  ),
  defineCorridor(
    'West Anglia Main Line',
    'LST HAC TOM CHN BXB RYN HWN HWM SAW BIS SST ESM NWE AUD GRC WLF SED CMS CBG CMB',
    defineService('LE', 'outer', 10, { stops: 'LST TOM-CMB' }),
  ),
  defineCorridor(
    'Stansted Express',
    'LST TOM HWN BIS SSD',
    defineService('LE', 'regional', 12, { headway: 15 }),
  ),
  defineCorridor(
    'Hertford East',
    'SRA LEB TOM NUM MRW PON BMD ENL WLC CHN BXB RYH SMT WAR HFE',
    defineService('LE', 'local', 5, { platforms: 'SRA:11' }),
  ),
  defineCorridor(
    'Fenchurch Street to Shoeburyness',
    `${TO_BARKING} UPM WHR LAI BSO PSE BEF LES CHW WCF SOC SOE TPB SRY`,
    defineService('CC', 'local', 8, { headway: 15 }),
  ),
  defineCorridor(
    'Southend via Ockendon',
    `${TO_BARKING} UPM OCK CFH GRY TIL ETL SFO PSE BEF LES CHW WCF SOC`,
    defineService('CC', 'local', 8),
  ),
  defineCorridor(
    'Grays via Rainham',
    `${TO_BARKING} DDK RNM PFL GRY`,
    defineService('CC', 'local', 4),
  ),
];
