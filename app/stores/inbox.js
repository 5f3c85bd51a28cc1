import { create } from 'zustand';

/**
 * `arrival` is what was shared or dropped and has not been read yet: `{ text?, link?, files, problems? }`.
 * `link` is one that came alone, and waits for the text of its page.
 */
export const useInbox = create(() => ({ arrival: null, link: null }));

export const receive = (arrival) => useInbox.setState({ arrival });

/** Hands `onArrival` what is waiting, and each later arrival, once. Returns a function that stops. */
export function watchArrivals(onArrival) {
  function take({ arrival }) {
    if (!arrival) return;
    receive(null);
    onArrival(arrival);
  }
  take(useInbox.getState());
  return useInbox.subscribe(take);
}

export const keepLink = (link) => useInbox.setState({ link });
