// What is dropped on the page, or shared to the installed web app.
import { describeBlob } from './scratchFiles';
import { takeShare } from './shareInbox';

export const isShareLink = () => false;

// The navigator rewrites the address as soon as it starts.
let wasOpenedByShare = new URLSearchParams(location.search).has('shared');

const describeFiles = (files) => [...files].map((file) => describeBlob(file));

async function readShare() {
  const shared = await takeShare();
  if (!shared) return null;
  const { title, text, url, files = [] } = shared;
  // A page's title says nothing without its text, and would pass for a recipe when it names a film.
  const words = text ? [title, text].filter(Boolean).join('\n') : url;
  return { text: words ?? '', link: url, files: describeFiles(files) };
}

/** Calls `onArrival({ text, link, files })` for a share and for each drop, and `onHover(isOver)` while one is dragged. */
export function watchIncoming({ onArrival, onHover }) {
  if (wasOpenedByShare) {
    readShare().then(
      (arrival) => arrival && onArrival(arrival),
      () => onArrival({ files: [] }),
    );
  }
  wasOpenedByShare = false;

  let isFromPage = false;
  function accepts({ dataTransfer: { types }, target }) {
    const isWords = types.includes('text/plain') && !target.closest?.('input, textarea');
    return !isFromPage && (types.includes('Files') || isWords);
  }
  const listeners = {
    dragstart: () => (isFromPage = true),
    dragend: () => (isFromPage = false),
    dragover(event) {
      onHover(accepts(event));
      if (accepts(event)) event.preventDefault();
    },
    dragleave: ({ relatedTarget }) => relatedTarget || onHover(false),
    drop(event) {
      onHover(false);
      if (!accepts(event)) return;
      event.preventDefault();
      const files = describeFiles(event.dataTransfer.files);
      onArrival({ files, text: files.length > 0 ? '' : event.dataTransfer.getData('text/plain') });
    },
  };
  const watching = new AbortController();
  for (const [type, listener] of Object.entries(listeners))
    addEventListener(type, listener, { signal: watching.signal });
  return () => watching.abort();
}
