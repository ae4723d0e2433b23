import { defineCorridor, defineService } from '../corridor';

const TO_HAMILTON_SQUARE = 'LVC LVJ BKQ';
const TO_HOOTON = `${TO_HAMILTON_SQUARE} BKC GNL RFY BEB PSL SPI BMR BOM ERA HOO`;
const TO_STOCKPORT = 'MAN LVM HTC SPT';

export const northWestCorridors = [
  defineCorridor(
    'Hunts Cross to Southport',
    'HNX LPY CSG AIG STM BRW LVC MRF SDL BAH BOT BNW SFL WLO BLN HLR HTO FBY FRE ANS HIL BDL SOP',
    defineService('ME', 'metro', 4, { headway: 15 }),
  ),
  defineCorridor(
    'Liverpool to Ormskirk',
    'LVC MRF SDL KKD WAO OPK AIN ORN MAG MNS TWN AUG OMS',
    defineService('ME', 'metro', 4, { headway: 15 }),
  ),
  defineCorridor(
    'Liverpool to Headbolt Lane',
    'LVC MRF SDL KKD RIL FAZ KIR HBL',
    defineService('ME', 'metro', 4, { headway: 15 }),
  ),
  defineCorridor(
    'Liverpool to West Kirby',
    `${TO_HAMILTON_SQUARE} CNP BKP BKN BID LSW MRT MEO MNR HYK WKI`,
    defineService('ME', 'metro', 4, { headway: 15 }),
  ),
  defineCorridor(
    'Liverpool to New Brighton',
    `${TO_HAMILTON_SQUARE} CNP BKP BKN WLV WLG NBN`,
    defineService('ME', 'metro', 4, { headway: 15 }),
  ),
  defineCorridor(
    'Liverpool to Chester',
    `${TO_HOOTON} CPU BAC CTR`,
    defineService('ME', 'metro', 4, { headway: 15 }),
  ),
  defineCorridor(
    'Liverpool to Ellesmere Port',
    `${TO_HOOTON} LTT OVE ELP`,
    defineService('ME', 'metro', 4),
  ),
  defineCorridor(
    'Chat Moss',
    'LIV EDG WAV BGE ROB HUY WHN RNH LEG SHJ ERL NLW PAT ECC DGT MCO MAN MAU BNA EDY GTY HDG MIA',
    defineService('NT', 'local', 4),
  ),
  defineCorridor(
    'Liverpool to Manchester via Warrington',
    `LIV EDG MSH WSA LPY HNX HED HGN WID SNK WAW WAC PDG BWD GLZ IRL FLI CSR URM HUP TRA MUF DGT
     MCO`,
    defineService('NT', 'local', 4),
  ),
  defineCorridor(
    'Liverpool to Blackpool',
    'LIV HUY PSC ECL THH SNH GSW BYN WGN EBA LEY PRE KKM PFY LAY BPN',
    defineService('NT', 'local', 4),
  ),
  defineCorridor(
    'Manchester to Blackpool',
    'MIA HDG MAN MCO DGT SLD BON LOT HWI BLK ADL CRL BSV LEY PRE KKM PFY BPN',
    defineService('NT', 'outer', 6),
  ),
  defineCorridor(
    'Stalybridge to Southport',
    'SYB AHN MCV SFD SLD CLI KSL FNW MSS BON WHG HIN INC WGW GST APB PBL HSC BCB NLN BES MEC SOP',
    defineService('NT', 'local', 4),
  ),
  defineCorridor(
    'Atherton line',
    'MCV SFD SLD SNN MSD WKD ATN HGF DSY HIN WGW PEM ORR UPL RNF HBL',
    defineService('NT', 'local', 2),
  ),
  defineCorridor(
    'Rochdale to Clitheroe',
    'RCD CAS MIH MSO MCV SFD SLD BON HID BMC ENT DWN BBN RGW LHO WHE CLH',
    defineService('NT', 'local', 4),
  ),
  defineCorridor(
    'Manchester to Crewe',
    `${TO_STOCKPORT} CHU HTH WML ALD CEL GTR HCH SDB CRE`,
    defineService('NT', 'local', 3),
  ),
  defineCorridor(
    'Manchester to Stoke',
    `${TO_STOCKPORT} CHU BML PYT ADC PRB MAC CNG KDG SOT`,
    defineService('NT', 'local', 3),
  ),
  defineCorridor(
    'Buxton line',
    `${TO_STOCKPORT} DVN WSR HAZ MDL DSL NMN FNV WBR CEF DVH BUX`,
    defineService('NT', 'rural', 4),
  ),
  defineCorridor(
    'Mid-Cheshire',
    'MAN SPT NVR ALT HAL ASY MOB KNF PLM LTG NWI GBK CUD DLM MLD CTR',
    defineService('NT', 'rural', 2),
  ),
  defineCorridor(
    'Glossop line',
    'MAN ADK ABY GTO FRF GUI FLF NWN GDL HTY BDB DTG GLO HDF',
    defineService('NT', 'metro', 3),
  ),
  defineCorridor(
    'Rose Hill branch',
    'MAN ABY GUI HYT HYC WLY RML RSH',
    defineService('NT', 'metro', 2),
  ),
  defineCorridor(
    'Hope Valley',
    'MAN ABY BLV RRB RDN BNT BDY RML MPL SRN NMC CLY EDL HOP BAM HSG GRN DOR SHF',
    defineService('NT', 'local', 3),
  ),
  defineCorridor(
    'Manchester to Chester via Warrington',
    'MAN MCO NLW ERL WBQ RUE FRD HSB CTR',
    defineService('AW', 'regional', 3),
  ),
  defineCorridor(
    'East Lancashire',
    `BPS BPB SQU SAS AFV LTM MOS KKM SLW PRE LOH BMB PLS CYT MLH BBN RIS CTW ACR HCT HPN RSG BUB
     BNC BRF NEL CNE`,
    defineService('NT', 'rural', 2),
  ),
  defineCorridor('Todmorden curve', 'MCV RCD TOD BYM RSG ACR BBN', defineService('NT', 'local', 2)),
  defineCorridor(
    'Morecambe branch',
    'LAN BAR MCM HHB',
    defineService('NT', 'rural', 2, { hasReplacementBuses: true }),
  ),
  defineCorridor(
    'Lakes line',
    'OXN KEN BUD SVL WDM',
    defineService('NT', 'rural', 3, { hasReplacementBuses: true }),
  ),
  defineCorridor(
    'Furness line',
    'LAN CNF SVR ARN GOS KBK CAK ULV DLT ROO BIF',
    defineService('NT', 'rural', 3),
  ),
  defineCorridor(
    'Cumbrian Coast',
    `BIF ASK KBF FOX GNR MLM SIC BOC RAV DRI SSC SEL BYS NRT SBS CKL WTH PRN HRR WKG FLM MRY ASP
     WGT DLS CAR`,
    defineService('NT', 'rural', 2),
  ),
  defineCorridor(
    'Liverpool to Newcastle',
    'LIV NLW MCV HUD DEW LDS YRK NTR DAR DHM NCL',
    defineService('TP', 'fast', 5),
  ),
  defineCorridor(
    'Manchester to Scarborough',
    'MIA MAN SYB HUD LDS GRF YRK MLT SEM SCA',
    defineService('TP', 'regional', 6),
  ),
  defineCorridor(
    'Manchester to Hull',
    'MAN SYB MSL GNF MSN SWT HUD DHN MIR RVN DEW BTL MLY COT LDS SBY HOW BUH HUL',
    defineService('TP', 'local', 3),
  ),
  defineCorridor(
    'Manchester to Cleethorpes',
    'MAN SPT CLY SHF MHS DON SCU BTB HAB GMB CLE',
    defineService('TP', 'regional', 6, { stops: 'MAN SPT SHF-CLE' }),
  ),
  defineCorridor(
    'Manchester to Edinburgh',
    'MIA MAN MCO BON PRE LAN OXN PNR CAR LOC HYM EDB',
    defineService('TP', 'intercity', 5),
  ),
  defineCorridor('Preston to Ormskirk', 'PRE CSO RUF BCJ OMS', defineService('NT', 'rural', 2)),
  defineCorridor('Styal line', 'MIA SYA WML', defineService('NT', 'local', 3)),
];
