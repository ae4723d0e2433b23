import { defineCorridor, defineService } from '../corridor';

const TO_PONTYPRIDD = 'CDF CDQ CYS LLN RDR TAF TRE TRF PPD';

export const walesCorridors = [
  defineCorridor(
    'Merthyr line',
    `${TO_PONTYPRIDD} ACY QYD MEV TRD PTB MER`,
    defineService('AW', 'metro', 3),
  ),
  defineCorridor(
    'Aberdare line',
    `${TO_PONTYPRIDD} ACY PER MTA FER CMH ABA`,
    defineService('AW', 'metro', 3),
  ),
  defineCorridor(
    'Rhondda line',
    `${TO_PONTYPRIDD} TRH POR DMG TNP LLY YSR TPN TRY YNW TRB`,
    defineService('AW', 'metro', 3),
  ),
  defineCorridor(
    'Rhymney line',
    'PEN DGL GTN CDF CDQ HHL LLS LVT CPH ABE ECP LNB YSM HNG PGM GFF BGD BHD TIR PLT RHY',
    defineService('AW', 'metro', 4),
  ),
  defineCorridor(
    'Barry Island',
    'CDQ CDF GTN CGN EBK DNS CAD BYD BRY BYI',
    defineService('AW', 'metro', 4, { headway: 15 }),
  ),
  defineCorridor(
    'Vale of Glamorgan',
    'CDF CGN CAD BRY RIA LWM BGN',
    defineService('AW', 'local', 3),
  ),
  defineCorridor(
    'Coryton to Radyr',
    'COY WHT RHI BCG TGS HLL CDQ CDF NNP WNG FRW DCT RDR',
    defineService('AW', 'rural', 2),
  ),
  defineCorridor('Cardiff Bay', 'CDQ CDB', defineService('AW', 'rural', 2, { headway: 15 })),
  defineCorridor(
    'Ebbw Vale',
    'CDF PYE ROR RCA CKY NBE LTH EBV EBB',
    defineService('AW', 'rural', 3),
  ),
  defineCorridor(
    'Cheltenham to Maesteg',
    'CNM GCR LYD CPW CDT STJ NWP CDF PYC LLR PCD BGN WMI SRR TDU GMG MEW MST',
    defineService('AW', 'local', 3),
  ),
  defineCorridor(
    'Swanline',
    'CDF BGN PYL PTA BAJ BNF NTH SKE LAS SWA',
    defineService('AW', 'local', 2),
  ),
  defineCorridor(
    'West Wales',
    'SWA GWN LLE PBY KWL FYS CMN WTL CUW CLR HVF JOH MFH',
    defineService('AW', 'local', 3),
  ),
  defineCorridor(
    'Pembroke branch',
    'CMN WTL NAR KGT SDF TEN PNA MRB LAM PMB PMD',
    defineService('AW', 'rural', 2),
  ),
  defineCorridor('Fishguard branch', 'CMN WTL CLR FGW FGH', defineService('AW', 'local', 2)),
  defineCorridor(
    'Heart of Wales',
    `SWA GWN LLE BYE LLH PTD PTF AMF LLI FFA LLL LLG LNR LLV CYN SUG LNW LLM GTH CIM BHR LLO PNY
     DOL LLT LGO KNU KNI BUK HPT BME CRV CTT SHR`,
    defineService('AW', 'rural', 0),
  ),
  defineCorridor(
    'Marches line',
    'CDF NWP CWM PPL AGV HFD LEO LUD CRV CTT SHR YRT WEM PRS WTC WRE NAN CRE WML SPT MAN',
    defineService('AW', 'fast', 5, { stops: 'CDF-SHR CRE-MAN' }),
    defineService('AW', 'local', 2, { stops: 'SHR-CRE' }),
  ),
  defineCorridor(
    'Cambrian line',
    'BHM WVH TFC WLN SHR WLP NWT CWS MCN DVY BRH BOW AYW',
    defineService('AW', 'regional', 4, {
      portion: `MCN DVY PHG AVY TYW TNF LLW FRB MFA BRM LLA TLB DYF LBR PES LDN HRL TYG TAL LLC
                PRH MFF PTM CCC PNC ABH PWL`,
    }),
  ),
  defineCorridor(
    'North Wales Coast',
    'CRE CTR SHT FLN PRT RHL AGL CWB LLJ CNW PMW LLF BNG LPG BOR TYC RHO VAL HHD',
    defineService('AW', 'fast', 3),
  ),
  defineCorridor(
    'Shrewsbury to Chester',
    'SHR GOB CRK RUA WRX CTR',
    defineService('AW', 'regional', 3),
  ),
  defineCorridor(
    'Conwy Valley',
    'LLD DGY LLJ GCW TLC DLG NLR LWR BYC PYP DWD RMB BFF',
    defineService('AW', 'rural', 0),
  ),
  defineCorridor(
    'Borderlands',
    'WXC WRX GWE CYB CGW HPE PNF BCK HWD SHT HWB NES HSW UPT BID',
    defineService('AW', 'rural', 2),
  ),
];
