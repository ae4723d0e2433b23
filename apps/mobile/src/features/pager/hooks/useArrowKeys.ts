/** Phones have no arrow keys. */
export const useArrowKeys: (pageIndex: number) => void = () => undefined;
