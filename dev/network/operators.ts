const operatorNames: Record<string, string> = {
  AW: 'Transport for Wales',
  CC: 'c2c',
  CH: 'Chiltern Railways',
  CS: 'Caledonian Sleeper',
  EM: 'East Midlands Railway',
  GN: 'Great Northern',
  GR: 'London North Eastern Railway',
  GW: 'Great Western Railway',
  GX: 'Gatwick Express',
  HX: 'Heathrow Express',
  IL: 'Island Line',
  LE: 'Greater Anglia',
  LM: 'West Midlands Trains',
  LO: 'London Overground',
  ME: 'Merseyrail',
  NT: 'Northern',
  SE: 'Southeastern',
  SN: 'Southern',
  SR: 'ScotRail',
  SW: 'South Western Railway',
  TL: 'Thameslink',
  TP: 'TransPennine Express',
  VT: 'Avanti West Coast',
  XC: 'CrossCountry',
  XR: 'Elizabeth Line',
};

export function getOperatorName(operatorCode: string): string {
  return operatorNames[operatorCode] ?? 'Unknown';
}
