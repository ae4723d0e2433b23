let isSwiping = false;

/** Navigator listeners that record whether the pager is being dragged. */
export const swipeListeners = {
  swipeStart() {
    isSwiping = true;
  },
  swipeEnd() {
    // The press event of a drag arrives after swipeEnd, in the same task.
    setTimeout(() => {
      isSwiping = false;
    }, 0);
  },
};

export function isSwipeInProgress(): boolean {
  return isSwiping;
}
