// Keeps the web app's files for use offline, and receives what is shared to it. scripts/build-service-worker.js bundles it.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { leaveShare } from './device/shareInbox';
import { PAGES, TABS } from './navigation/routes';

const SEE_OTHER = 303;

const firstSegment = (path) => path.split('/').find(Boolean) ?? '';
const APP_SEGMENTS = new Set([...TABS, ...PAGES].map(({ path }) => firstSegment(path)));

// Any other address may be the server's own, such as /openapi.json.
const isAppPage = ({ request, url }) => request.mode === 'navigate' && APP_SEGMENTS.has(firstSegment(url.pathname));

async function receiveShare({ request }) {
  const form = await request.formData();
  const shared = {
    title: form.get('title'),
    text: form.get('text'),
    url: form.get('url'),
    files: form.getAll('files'),
  };
  await leaveShare(shared);
  return Response.redirect('/import?shared=1', SEE_OTHER);
}

/** A new version deletes the old one's files, so it takes over only from the one tab that asked. */
async function takeOver({ ports: [reply] }) {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const isOnlyTab = tabs.length === 1;
  reply.postMessage(isOnlyTab);
  if (isOnlyTab) await self.skipWaiting();
}

precacheAndRoute(self.__WB_MANIFEST);
registerRoute(isAppPage, createHandlerBoundToURL('/index.html'));
registerRoute('/share-target', receiveShare, 'POST');
self.addEventListener('message', (event) => event.data === 'take over' && event.waitUntil(takeOver(event)));
clientsClaim();
