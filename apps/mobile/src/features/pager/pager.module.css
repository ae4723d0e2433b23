.pager {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  timeline-scope: --pager;
}

.scroller {
  display: flex;
  flex: 1;
  overflow: auto hidden;
  /* Without this, a swipe past the first page triggers the browser's Back gesture. */
  overscroll-behavior: none;
  scrollbar-width: none;
  scroll-snap-type: x mandatory;
  scroll-timeline: --pager x;
  will-change: scroll-position;
}

.page {
  display: flex;
  flex: 0 0 100%;
  flex-direction: column;
  contain: strict;
  scroll-snap-align: start;
  scroll-snap-stop: always;
}

.highlight {
  position: absolute;
  width: calc(100% / 3);
  height: 100%;
}

/* In other browsers, the highlight moves when a page is selected. */
@supports (timeline-scope: --pager) {
  .highlight {
    animation: follow-scroll linear;
    animation-timeline: --pager;
    /* One page beyond each end, because a finished animation needs the main thread to restart. */
    animation-range: -50% 150%;
  }
}

@keyframes follow-scroll {
  from {
    translate: -100%;
  }
  to {
    translate: 300%;
  }
}
