import { serverUrl } from '../../data/api';
import { pageOrigin } from '../../device/links';

/** A link that opens a code in the web app, or null in a build that has no server. */
export function shareLinkOf(code) {
  const origin = pageOrigin() ?? serverUrl('');
  return origin ? `${origin}/open#${code}` : null;
}

export const noteOnLink = (link) =>
  `Opens in any browser that can reach ${new URL(link).host}. The settings are in the link itself.`;
