/** Browsers reject a vibration that follows a swipe, because it is not a tap. */
export const usePageHaptic: (pageIndex: number) => void = () => undefined;
