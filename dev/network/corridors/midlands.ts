import { defineCorridor, defineService } from '../corridor';

const FROM_KIDDERMINSTER = 'KID BKD HAG SBJ LYE CRA OHL ROW LGG SGB THW JEQ BSW BMO BBS SMA TYS';

export const midlandsCorridors = [
  defineCorridor(
    'Cross-City line',
    `LTV LIC SEN BKT BUL FOK SUT WYL CRD ERD GVH AST DUD BHM FWY UNI SLY BRV KNN NFD LOB BTG ALV
     RDC`,
    defineService('LM', 'metro', 6, { headway: 15 }),
  ),
  defineCorridor('Camp Hill line', 'BHM MOV KIH PIR KNN', defineService('LM', 'metro', 2)),
  defineCorridor(
    'Wolverhampton to Walsall',
    'WVH CSY TIP DDP SAD SGB SMR BHM DUD AST WTT PRY HSD TAB BSC WSL',
    defineService('LM', 'metro', 3),
  ),
  defineCorridor(
    'Birmingham to Coventry',
    'BHM ADD SCF LEH MGN BHI HIA BKW THL CNL COV',
    defineService('LM', 'local', 4),
  ),
  defineCorridor(
    'Chase line',
    'BHM TAB WSL BLX BWN LAW CAO HNF RGT RGL',
    defineService('LM', 'local', 4),
  ),
  defineCorridor(
    'Birmingham to Shrewsbury',
    'BHM TAB DAS WIA WVH BBK CSL ALB COS SFN TFC OKN WLN SHR',
    defineService('LM', 'local', 4),
  ),
  defineCorridor(
    'Birmingham to Hereford',
    'BHM UNI BMV DTW WOF MVL GMV CWL LED HFD',
    defineService('LM', 'local', 4),
  ),
  defineCorridor(
    'Worcester to Stratford',
    `WOF DTW HBY ${FROM_KIDDERMINSTER} SRI HLG YRD SRL WTE WYT EWD TLK WDE DZY HNL WWW WMC STY
     SAV`,
    defineService('LM', 'local', 4),
  ),
  defineCorridor(
    'Kidderminster to Leamington',
    `${FROM_KIDDERMINSTER} ACG OLT SOL WMR DDG LPW HTN WRP WRW LMS`,
    defineService('LM', 'local', 4),
  ),
  defineCorridor(
    'Nuneaton to Stratford',
    'NUN BEP BEH CAA COV KNW LMS WRW HTN CLV BER WMC STY SAV',
    defineService('LM', 'local', 2),
  ),
  defineCorridor(
    'Stourbridge Town branch',
    'SBJ SBT',
    defineService('LM', 'rural', 1, { headway: 10 }),
  ),
  defineCorridor(
    'Birmingham to Liverpool',
    'BHM SGB WVH PKG STA CRE WSF HTF ACB RUN LPY LIV',
    defineService('LM', 'fast', 8),
  ),
  defineCorridor(
    'Trent Valley',
    'EUS MKC RUG NUN ATH PSW TAM LTV RGL STA CRE',
    defineService('LM', 'intercity', 8),
  ),
  defineCorridor(
    'Stafford to Crewe via Stoke',
    'STA SNE BRT WED SOT LPT KDG ASG CRE',
    defineService('LM', 'local', 4),
  ),
  defineCorridor(
    'Cardiff to Nottingham',
    'CDF NWP CPW GCR CNM WOP UNI BHM WNE TAM BUT WIL DBY LGE BEE NOT',
    defineService('XC', 'fast', 3),
  ),
  defineCorridor(
    'Birmingham to Stansted',
    'BHM WTO CEH NUN HNK NBR SWS LEI MMO OKM SMD PBO MCH ELY CBG AUD SSD',
    defineService('XC', 'fast', 3),
  ),
  defineCorridor(
    'Crewe to Lincoln',
    `CRE ASG KDG SOT LGN BYB UTT TUT PEA DBY SPO LGE ATB BEE NOT CTO BUJ LOW THU BSB FSK ROL NCT
     CLM SWD HKM LCN`,
    defineService('EM', 'local', 3),
  ),
  defineCorridor(
    'Ivanhoe line',
    'LEI SYS SIL BWS LBO EMD BEE NOT',
    defineService('EM', 'local', 2),
  ),
  defineCorridor(
    'Derwent Valley',
    'DBY DFI BLP AMB WTS CMF MTB MAT',
    defineService('EM', 'rural', 2),
  ),
  defineCorridor(
    'Robin Hood line',
    'NOT BLW HKN NSD KKB SPK MFT MSW SHB LAG CWD WWL WRK',
    defineService('EM', 'rural', 2),
  ),
  defineCorridor(
    'Poacher line',
    'NOT NET RDF BIN ALK ELO BTF GRA ANC RAU SLR HEC SWE HBB BSN TPC WFL HVN SKG',
    defineService('EM', 'local', 2),
  ),
  defineCorridor(
    'Peterborough to Doncaster via Lincoln',
    'PBO SPA SLR RKT MGM LCN SXY GBL DON',
    defineService('EM', 'local', 2),
  ),
  defineCorridor('Lincoln to Grimsby', 'LCN MKR BTB HAB GMB', defineService('EM', 'local', 2)),
  defineCorridor(
    'Barton line',
    'CLE NCE GMD GMB GCT HLI SLL HAB ULC TNA GOX NHL BAV BAU',
    defineService('EM', 'rural', 0),
  ),
  defineCorridor(
    'Liverpool to Norwich',
    'LIV LPY WID WAC MCO MAN SPT CLY SHF DRO CHD ALF LGM ILN NOT GRA PBO ELY TTF NRW',
    defineService('EM', 'regional', 4, { stops: 'LIV-SPT SHF CHD ALF NOT-NRW', headway: 60 }),
  ),
];
