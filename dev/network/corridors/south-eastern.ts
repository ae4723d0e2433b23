import { defineCorridor, defineService } from '../corridor';

const FROM_CHARING_CROSS = 'CHX WAE LBG NWX SAJ LEW';
const FROM_CANNON_STREET = 'CST LBG NWX SAJ LEW';
const TO_TONBRIDGE = `${FROM_CHARING_CROSS} HGR GRP ESD CIT PET ORP CLD KCK DNG SEV HLB TON`;
const TO_BICKLEY = 'VIC BRX HNH WDU SYH PNE KTH BKJ SRT BMS BKL';
const GREENWICH_LINE = 'LBG DEP GNW MZH WCB CTN WWD WWA PLU ABW BVD ERH SGR';
const MEDWAY_TO_RAMSGATE = 'RTR CTM GLM RAI NGT SIT TEY FAV WHI CSW HNB BCH WGA MAR BSR DMP RAM';
const CHARING_CROSS_PLATFORMS = 'WAE:A/B LBG:6/8';
const CANNON_STREET_PLATFORMS = 'LBG:1/3';

export const southEasternCorridors = [
  defineCorridor(
    'South Eastern Main Line',
    `${TO_TONBRIDGE} PDW MRN SPU HCN PLC AFK WHA SDG FKW FKC DVP MTM WAM DEA SDW RAM`,
    defineService('SE', 'outer', 8, {
      stops: 'CHX-LBG SEV TON-RAM',
      portion: 'AFK WYE CIL CRT CBW',
      platforms: CHARING_CROSS_PLATFORMS,
    }),
    defineService('SE', 'local', 10, {
      stops: 'CHX-LBG LEW-SEV',
      platforms: CHARING_CROSS_PLATFORMS,
    }),
  ),
  defineCorridor(
    'Hastings',
    `${TO_TONBRIDGE} HIB TBW FRT WAD SOG ETC RBR BAT CWU WLD SLQ HGS`,
    defineService('SE', 'local', 8, {
      stops: 'CHX-LBG ORP SEV-HGS',
      platforms: CHARING_CROSS_PLATFORMS,
    }),
  ),
  defineCorridor(
    'Chatham Main Line',
    `${TO_BICKLEY} SMY SAY FNR LGF MEP SOR ${MEDWAY_TO_RAMSGATE}`,
    defineService('SE', 'outer', 8, {
      stops: 'VIC BMS RTR-RAM',
      portion: 'FAV SEG CBE BKS ADM AYH SWO SPH KSN DVP',
      platforms: 'VIC:2',
    }),
    defineService('SE', 'local', 8, { stops: 'VIC BMS SMY-GLM', platforms: 'VIC:5' }),
  ),
  defineCorridor(
    'Maidstone East',
    `${TO_BICKLEY} SMY SAY OTF KMS BRG WMA EML BMG MDE BSD HBN HRM LEN CHG AFK`,
    defineService('SE', 'local', 6, { stops: 'VIC BMS SMY-AFK', platforms: 'VIC:6' }),
  ),
  defineCorridor(
    'Victoria to Orpington',
    `${TO_BICKLEY} PET ORP`,
    defineService('SE', 'metro', 8, { platforms: 'VIC:7', headway: 15 }),
  ),
  defineCorridor(
    'High Speed 1',
    'STP SFA EBD AFK CBW STU MSR THP RAM BSR MAR',
    defineService('SE', 'highSpeed', 12, { platforms: 'STP:12' }),
  ),
  defineCorridor(
    'High Speed 1 via Medway',
    `STP SFA EBD GRV SOO ${MEDWAY_TO_RAMSGATE}`,
    defineService('SE', 'fast', 6, { stops: 'STP-RAI SIT FAV', platforms: 'STP:11' }),
  ),
  defineCorridor(
    'Hayes',
    `${FROM_CHARING_CROSS} LAD CFB LSY NBC CLK ELE EDN WWI HYS`,
    defineService('SE', 'metro', 10, {
      stops: 'CHX-LBG LEW-HYS',
      platforms: CHARING_CROSS_PLATFORMS,
      headway: 15,
    }),
  ),
  defineCorridor(
    'Bexleyheath',
    `${FROM_CANNON_STREET} BKH KDB ELW FCN WLI BXH BNH DFD`,
    defineService('SE', 'metro', 10, { platforms: CANNON_STREET_PLATFORMS, headway: 15 }),
  ),
  defineCorridor(
    'Sidcup',
    `${FROM_CHARING_CROSS} HGR LEE MTG NEH SID AYP BXY CRY DFD GNH GRV`,
    defineService('SE', 'metro', 10, {
      stops: 'CHX-LBG HGR-GRV',
      platforms: CHARING_CROSS_PLATFORMS,
    }),
  ),
  defineCorridor(
    'Slade Green loop',
    `CST ${GREENWICH_LINE} CRY BXY AYP SID NEH MTG LEE HGR LEW SAJ NWX LBG CST`,
    defineService('SE', 'metro', 10),
  ),
  defineCorridor(
    'North Kent',
    `LUT LTN HPD SAC WHP STP ZFD CTK BFR ${GREENWICH_LINE} DFD SCG GNH SWM NFL GRV HGM SOO RTR
     CTM GLM RAI`,
    defineService('TL', 'local', 8, { platforms: 'STP:A/B ZFD:3/4 BFR:1/2 LBG:4/5' }),
  ),
  defineCorridor('Bromley North branch', 'GRP SUP BMN', defineService('SE', 'metro', 4)),
  defineCorridor(
    'Medway Valley',
    'SOO CUX HAI SDA NHE AYL MDB MDW EFL WTR YAL BEG PDW',
    defineService('SE', 'metro', 3),
  ),
  defineCorridor(
    'Sheerness branch',
    'SIT KML SWL QBR SSS',
    defineService('SE', 'rural', 3, { hasReplacementBuses: true }),
  ),
];
