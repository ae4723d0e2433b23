import { createManualClock, startStandIn } from '../index';

const API_PATH = 'LDBSVWS/api/20220120';

export const TWYFORD_TO_OXFORD = {
  id: 'oxford',
  carriages: 8,
  calls: [
    { crs: 'TWY', depart: '08:05', platform: '3' },
    { crs: 'RDG', arrive: '08:12', depart: '08:14', platform: '13' },
    { crs: 'DID', arrive: '08:30', depart: '08:31' },
    { crs: 'OXF', arrive: '08:45' },
  ],
};

/** Starts a stand-in for one test, at 08:00 on a Tuesday, with functions that call its feed. */
export async function startFeed(
  testContext,
  { now = '2027-01-12T08:00', trains = [], ...options } = {},
) {
  const clock = createManualClock(now);
  const standIn = await startStandIn({ clock, network: 'empty', burstLimit: false, ...options });
  testContext.after(standIn.close);
  standIn.setTrains(trains);
  const env = standIn.serverEnv;

  function requestBoard(crs, parameters = {}, init = {}) {
    const { operation = 'GetDepBoardWithDetails', time = '20270112T080000', ...query } = parameters;
    const path = `${operation}/${crs}/${time}?${new URLSearchParams(query)}`;
    const headers = { 'x-apikey': env.RAIL_BOARD_KEY };
    return fetch(`${env.RAIL_BOARD_URL}/${API_PATH}/${path}`, { headers, ...init });
  }

  function requestDetail(rid) {
    const headers = { 'x-apikey': env.RAIL_SERVICE_KEY };
    return fetch(`${env.RAIL_SERVICE_URL}/${API_PATH}/GetServiceDetailsByRID/${rid}`, { headers });
  }

  async function fetchReasons() {
    const url = `${env.RAIL_REFERENCE_URL}/LDBSVWS/api/ref/20211101/GetReasonCodeList`;
    return (await fetch(url, { headers: { 'x-apikey': env.RAIL_REFERENCE_KEY } })).json();
  }

  const fetchBoard = async (crs, parameters) => (await requestBoard(crs, parameters)).json();
  const fetchFirstRow = async (crs, parameters) =>
    (await fetchBoard(crs, parameters)).trainServices[0];
  const fetchLocations = async (id) =>
    (await (await requestDetail(standIn.getServiceId(id))).json()).locations;

  return {
    clock,
    standIn,
    requestBoard,
    requestDetail,
    fetchBoard,
    fetchFirstRow,
    fetchLocations,
    fetchReasons,
  };
}
