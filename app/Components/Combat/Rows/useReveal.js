import { useEffect, useState } from 'react';
import { motionIsReduced } from '../../../theme/motion';

/** How much of what follows a revealed row stays in sight. */
const LOOK_AHEAD = 64;

function createReveal() {
  const rows = new Map();
  let scroller, content, wanted;
  let top = 0;
  let height = 0;

  function reveal(id = wanted) {
    wanted = id;
    if (!content || !height) return;
    rows.get(id)?.measureLayout(content, (_, y, __, rowHeight) => {
      const least = Math.min(y, y + rowHeight + LOOK_AHEAD - height);
      const to = Math.min(y, Math.max(top, least));
      // A glide suits a step to the next row. A leap, as to the top of a new round, is instant.
      if (to !== top)
        scroller?.scrollTo({ y: to, animated: Math.abs(to - top) < height && !motionIsReduced() });
    });
  }

  return {
    reveal,
    place: (id, view) => void (view ? rows.set(id, view) : rows.delete(id)),
    holdContent: (view) => void (content = view),
    scrollProps: {
      ref: (view) => void (scroller = view),
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) => void (top = nativeEvent.contentOffset.y),
      onLayout({ nativeEvent }) {
        const shrank = !height || nativeEvent.layout.height < height;
        height = nativeEvent.layout.height;
        if (shrank) reveal();
      },
    },
  };
}

export const useRevealer = () => useState(createReveal)[0];

/** Keeps a row in view whenever `id` or `cue` changes. */
export function useReveal(reveal, id, cue) {
  useEffect(() => {
    if (id) reveal(id);
  }, [reveal, id, cue]);
}
