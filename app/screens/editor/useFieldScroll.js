import { useRef } from 'react';

/** Scrolls a form to a field. `scroller` and `page` are refs for the screen and its content; `register(id)` gives a field's. */
export default function useFieldScroll() {
  const scroller = useRef(null);
  const page = useRef(null);
  const blocks = useRef({});
  return {
    scroller,
    page,
    register: (id) => (node) => void (blocks.current[id] = node),
    scrollTo: (id, animated = true) =>
      blocks.current[id]?.measureLayout(page.current, (_, top) =>
        scroller.current.scrollTo({ y: Math.max(0, top - 48), animated }),
      ),
  };
}
