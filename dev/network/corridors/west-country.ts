import { defineCorridor, defineService } from '../corridor';

export const westCountryCorridors = [
  defineCorridor(
    'Cardiff to Portsmouth',
    'CDF NWP STJ PIL PWY FIT BRI BTH BOA TRO WSB DMH WMN SAL ROM SOU FRM CSA FTN PMS PMH',
    defineService('GW', 'regional', 5),
  ),
  defineCorridor(
    'Bristol to Taunton',
    'BPW FIT ASD SRD LWH BRI BMT PSN NLS YAT WOR WNM WSM HIG BWT TAU',
    defineService('GW', 'local', 3),
  ),
  defineCorridor(
    'Severn Beach',
    'BRI LWH SRD MTP RDA CFN SML SHH PRI AVN SAR SVB',
    defineService('GW', 'rural', 3),
  ),
  defineCorridor(
    'Heart of Wessex',
    'BRI KYN OLF BTH FFD AVF BOA TRO WSB FRO BRU CLC YVP THO YET CNO MDN DCW UPW WEY',
    defineService('GW', 'local', 3),
  ),
  defineCorridor(
    'Bristol to Worcester',
    'BRI FIT BPW YAE CDU GCR CNM ASC WOS WOF',
    defineService('GW', 'local', 3),
  ),
  defineCorridor('Golden Valley', 'SWI KEM STD SHU GCR CNM', defineService('GW', 'regional', 5)),
  defineCorridor('TransWilts', 'SWI CPM MKM TRO WSB', defineService('GW', 'local', 2)),
  defineCorridor(
    'Exmouth to Paignton',
    'EXM LYM LYC EXN TOP NCO DIG POL SJP EXC EXD EXT MBT SCS DWW DWL TGM NTA TRR TQY PGN',
    defineService('GW', 'rural', 4),
  ),
  defineCorridor(
    'Tarka line',
    'EXC EXD NTC CDI YEO COP MRD LAP EGG KGN PMA UMB CPN BNP',
    defineService('GW', 'rural', 3),
  ),
  defineCorridor('Dartmoor line', 'EXC EXD CDI OKI OKE', defineService('GW', 'rural', 2)),
  defineCorridor(
    'Cornish Main Line',
    'NTA TOT IVY PLY DPT SBF STS SGM MEN LSK BOD LOS PAR SAU TRU RED CBN HYL SER PNZ',
    defineService('GW', 'local', 4),
  ),
  defineCorridor(
    'Tamar Valley',
    'PLY DPT DOC KEY SBV BFE BAS CSK GSL',
    defineService('GW', 'rural', 2),
  ),
  defineCorridor('Looe Valley', 'LSK COE SKN CAU SDP LOO', defineService('GW', 'rural', 2)),
  defineCorridor('Atlantic Coast', 'PAR LUX BGL ROC SCR QUI NQY', defineService('GW', 'rural', 2)),
  defineCorridor(
    'Maritime line',
    'TRU PRW PYN PNM FMT FAL',
    defineService('GW', 'rural', 2, { hasReplacementBuses: true }),
  ),
  defineCorridor('St Ives Bay', 'SER LTS LEL CBB SIV', defineService('GW', 'rural', 4)),
];
