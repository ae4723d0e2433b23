interface Interchange {
  /** The timetable feed's size class: 0 none, 1 small, 2 medium, 3 large. */
  category: number;
  changeMinutes: number;
  platformCount?: number;
}

// Each entry is CRS:platform count:change minutes.
const HUBS_BY_CATEGORY = {
  3: `PAD:12:15 EUS:16:15 KGX:10:15 STP:13:15 LST:17:15 WAT:24:15 VIC:19:15 LBG:15:10 CHX:6:10
      CST:7:10 FST:4:7 MYB:6:10 BHM:12:12 EDB:20:10 GLC:15:15 CRE:12:10 YRK:11:8 BRI:13:10`,
  2: `RDG:15:7 CLJ:17:10 ECR:6:5 GTW:7:5 BTN:8:10 SRA:12:7 BFR:4:5 FPK:8:5 WIM:8:6 WOK:5:5
      BSK:5:5 SOU:4:5 GLD:8:5 SAL:4:5 OXF:4:5 DID:5:5 SWI:4:5 BPW:4:7 EXD:6:6 PLY:7:5 NWP:4:5
      CDF:8:7 SWA:4:5 SHR:5:5 CTR:7:5 WVH:5:7 COV:4:5 RUG:6:5 MKC:6:5 WFJ:9:5 STA:5:5 LEI:4:5
      DBY:6:6 NOT:7:8 SHF:8:7 DON:8:7 LDS:17:10 MAN:14:10 MCV:6:8 LIV:10:15 PRE:6:8 CAR:8:8
      NCL:12:8 DAR:4:6 PBO:7:8 CBG:8:5 ELY:3:6 NRW:6:5 IPS:4:5 COL:6:5 AFK:6:5 TON:4:5 SPT:4:5
      HUD:6:5 GLQ:7:7 HYM:4:5 PTH:7:5 DEE:4:5 ABD:7:5 INV:7:5 STG:9:5`,
  1: `SLO:5:3 MAI:5:3 TWY:5:3 TAU:6:5 NTA:3:5 WSB:3:5 GCR:4:5 BAN:4:5 LMS:4:5 BHI:5:5 BMO:4:5
      BMH:4:5 HAV:3:5 HHE:4:4 HRH:4:4 LWS:5:4 BMS:4:4 ORP:8:4 DFD:4:4 LEW:4:4 FAV:4:4 SUR:4:5
      SUO:4:4 SNF:6:4 SVG:4:4 BDM:4:5 LUT:5:4 NUN:7:5 SOT:3:5 WBQ:4:5 WGN:5:5 LAN:5:5 BON:4:5
      MCO:5:5 MIA:4:5 HUL:7:5 LCN:5:5 HFD:4:7 CDQ:5:3 MTH:4:5 PYG:4:4 PNZ:4:5 PMH:4:5`,
};

const hubByCrs = new Map(
  Object.entries(HUBS_BY_CATEGORY).flatMap(([category, entries]) =>
    entries.split(/\s+/).map((entry): [string, Interchange] => {
      const [crs = '', platformCount, changeMinutes] = entry.split(':');
      return [
        crs,
        {
          category: Number(category),
          changeMinutes: Number(changeMinutes),
          platformCount: Number(platformCount),
        },
      ];
    }),
  ),
);

export const hubCodes: readonly string[] = [...hubByCrs.keys()];

export function getInterchange(crs: string): Interchange {
  return hubByCrs.get(crs) ?? { category: 0, changeMinutes: 4 };
}

/** Returns undefined for a station that is not a hub: it has one platform in each direction. */
export function getPlatformCount(crs: string): number | undefined {
  return hubByCrs.get(crs)?.platformCount;
}

/** Change times for one ordered pair of operators, which override the station's. */
export const OPERATOR_CHANGE_TIMES = [
  { crs: 'CLJ', from: 'SN', to: 'SN', minutes: 5 },
  { crs: 'CLJ', from: 'SW', to: 'SW', minutes: 5 },
  { crs: 'BTN', from: 'SN', to: 'SN', minutes: 4 },
  { crs: 'LBG', from: 'SE', to: 'SE', minutes: 6 },
  { crs: 'PAD', from: 'XR', to: 'XR', minutes: 3 },
  { crs: 'LST', from: 'XR', to: 'XR', minutes: 3 },
  { crs: 'STP', from: 'TL', to: 'TL', minutes: 3 },
  { crs: 'GLC', from: 'SR', to: 'SR', minutes: 8 },
];
