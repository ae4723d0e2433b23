import { defineCorridor, defineService } from '../corridor';

const TO_SKIPTON = 'LDS KLF APY SHY SAE BIY CFL KEI SON CEY SKI';

export const northEastCorridors = [
  defineCorridor('Airedale line', TO_SKIPTON, defineService('NT', 'local', 4)),
  defineCorridor(
    'Settle and Carlisle',
    `${TO_SKIPTON} GGV HLD LPR SET HIR RHD DNT GSD KSW APP LGW LZB AWT CAR`,
    defineService('NT', 'local', 3, { stops: 'LDS SHY KEI SKI-CAR' }),
  ),
  defineCorridor(
    'Bentham line',
    'SKI GGV HLD LPR GIG CPY BEN WNN CNF LAN',
    defineService('NT', 'local', 2),
  ),
  defineCorridor('Wharfedale line', 'LDS GSY MNN BUW BEY ILK', defineService('NT', 'metro', 4)),
  defineCorridor(
    'Bradford to Ilkley',
    'BDQ FZH SHY BLD GSY MNN BUW BEY ILK',
    defineService('NT', 'metro', 4),
  ),
  defineCorridor(
    'Leeds to Bradford Forster Square',
    'LDS KLF APY SHY FZH BDQ',
    defineService('NT', 'local', 4),
  ),
  defineCorridor(
    'Harrogate line',
    'LDS BUY HDY HRS WET PNL HBP HGT SBE KNA CTL HMM POP YRK',
    defineService('NT', 'metro', 3),
  ),
  defineCorridor(
    'Calder Valley',
    'LDS BLE NPD BDI LMR HFX SOW MYT HBD TOD WDN LTL SMB RCD MCV',
    defineService('NT', 'local', 3, { headway: 15 }),
  ),
  defineCorridor(
    'Bradford to Huddersfield',
    'BDI LMR HFX BGH HUD',
    defineService('NT', 'rural', 2),
  ),
  defineCorridor(
    'Leeds to York',
    'LDS CRG GRF EGF MIK CHF ULL YRK',
    defineService('NT', 'local', 3),
  ),
  defineCorridor(
    'Leeds to Hull',
    'LDS CRG GRF EGF MIK SOM SBY WRS HOW EGN GBD BMF BUH FRY HES HUL',
    defineService('NT', 'local', 3),
  ),
  defineCorridor(
    'Leeds to Doncaster',
    'LDS OUT WKF SNA FZW SES AWK BYK DON',
    defineService('NT', 'local', 4),
  ),
  defineCorridor(
    'Dearne Valley',
    'LDS OUT WKF SNA FZW MRP THC GOE BTD SWN RMC MHS SHF',
    defineService('NT', 'local', 2),
  ),
  defineCorridor(
    'Hallam line',
    'LDS WDS CFD NOR WKK DRT BNY WOM ELR CLN MHS SHF DRO CHD ALF LGM ILN NOT',
    defineService('NT', 'local', 2),
  ),
  defineCorridor(
    'Pontefract line',
    'LDS WDS CFD GLH PFM KNO WBD HEL SNI RWC GOO',
    defineService('NT', 'rural', 2),
  ),
  defineCorridor(
    'Wakefield to Knottingley',
    'WKF WKK SHC FEA POT PFM KNO',
    defineService('NT', 'rural', 2),
  ),
  defineCorridor(
    'Penistone line',
    'HUD LCK BBW HOY BHS SSM SPY DBD PNS SLK DOD BNY MHS SHF',
    defineService('NT', 'rural', 2),
  ),
  defineCorridor(
    'Sheffield to Hull',
    'SHF MHS RMC SWN MEX CNS DON KKS HFS TNN GOO SAM GBD BUH HUL',
    defineService('NT', 'local', 3),
  ),
  defineCorridor(
    'Doncaster to Scunthorpe',
    'DON KKS HFS TNS CWE ALP SCU',
    defineService('NT', 'local', 2),
  ),
  defineCorridor(
    'Sheffield to Lincoln',
    'SHF DAN WDH KIV KVP SRO WRK RET GBL SXY LCN',
    defineService('NT', 'local', 2),
  ),
  defineCorridor('Brigg line', 'RET GNB KTL BGG BTB GMB CLE', defineService('NT', 'local', 0)),
  defineCorridor(
    'Yorkshire Coast',
    'HUL CGM BEV ARR HUT DRF NFN BDT BEM HUB FIL SEM SCA',
    defineService('NT', 'local', 3),
  ),
  defineCorridor(
    'Tees Valley',
    'BIA SHD NAY HEI NRD DAR DND TEA ALW EAG TBY MBR SBK RCC RCE LGK MSK SLB',
    defineService('NT', 'metro', 2),
  ),
  defineCorridor(
    'York to Middlesbrough',
    'YRK THI NTR YRM EAG TBY MBR',
    defineService('TP', 'fast', 3),
  ),
  defineCorridor(
    'Esk Valley',
    'MBR JCH MTO GYP NNT GTA BTT KLD COM CSM DNY LHM GLS EGT GMT SLH RUS WTB',
    defineService('NT', 'rural', 2),
  ),
  defineCorridor(
    'Durham Coast',
    'NCL HEW BNR EBL SEB STZ SUN SEA HRE HPL SEC BIL STK TBY MBR',
    defineService('NT', 'local', 2),
  ),
  defineCorridor(
    'Tyne Valley',
    'NCL DOT MCE BLO WYM PRU SKS RDM CRB HEX HDB BLL HWH BMP WRL CAR',
    defineService('NT', 'local', 2),
  ),
  defineCorridor(
    'Northumberland line',
    'NCL MAS NOP SEJ NWH BLI BEJ ASL',
    defineService('NT', 'rural', 2),
  ),
  defineCorridor(
    'Newcastle to Chathill',
    'NCL MAS CRM MPT PEG WDD ACK ALM CHT',
    defineService('NT', 'local', 2),
  ),
];
