/** Each product has its own address and key, as on the Rail Data Marketplace. */
export const PRODUCTS = {
  board: {
    slug: '1010-live-departure-board---staff-version1_0',
    apiPath: 'LDBSVWS/api/20220120',
    key: 'test-board-key',
  },
  service: {
    slug: '1010-query-services-and-service-details1_0',
    apiPath: 'LDBSVWS/api/20220120',
    key: 'test-service-key',
  },
  reference: {
    slug: '1010-reference-data1_0',
    apiPath: 'LDBSVWS/api/ref/20211101',
    key: 'test-reference-key',
  },
};

export type KeyedProduct = keyof typeof PRODUCTS;
export type Product = KeyedProduct | 'timetable';

export const TIMETABLE_PATH = '/timetable_full.zip';

/** Returns the server settings that point at a stand-in listening on `url`. */
export function createServerEnv(url: string) {
  return {
    RAIL_BOARD_KEY: PRODUCTS.board.key,
    RAIL_BOARD_URL: `${url}/${PRODUCTS.board.slug}`,
    RAIL_SERVICE_KEY: PRODUCTS.service.key,
    RAIL_SERVICE_URL: `${url}/${PRODUCTS.service.slug}`,
    RAIL_REFERENCE_KEY: PRODUCTS.reference.key,
    RAIL_REFERENCE_URL: `${url}/${PRODUCTS.reference.slug}`,
    TIMETABLE_SOURCE: `${url}${TIMETABLE_PATH}`,
  };
}
