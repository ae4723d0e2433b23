const shortNameByCode = new Map(
  Object.entries({
    AW: 'TfW',
    CC: 'c2c',
    CH: 'Chiltern',
    CS: 'Caledonian Sleeper',
    EM: 'EMR',
    ES: 'Eurostar',
    GC: 'Grand Central',
    GN: 'Great Northern',
    GR: 'LNER',
    GW: 'GWR',
    GX: 'Gatwick Express',
    HT: 'Hull Trains',
    HX: 'Heathrow Express',
    IL: 'Island Line',
    LD: 'Lumo',
    LE: 'Greater Anglia',
    LM: 'LNR & WMR',
    LO: 'Overground',
    LT: 'London Underground',
    ME: 'Merseyrail',
    NT: 'Northern',
    SE: 'Southeastern',
    SN: 'Southern',
    SR: 'ScotRail',
    SW: 'SWR',
    TL: 'Thameslink',
    TP: 'TransPennine',
    TW: 'Tyne and Wear Metro',
    VT: 'Avanti',
    XC: 'CrossCountry',
    XR: 'Elizabeth line',
  }),
);

/** Returns the name that fits on a row for a two-letter `operatorCode`, or null if unlisted. */
export function getOperatorShortName(operatorCode: string): string | null {
  return shortNameByCode.get(operatorCode) ?? null;
}
