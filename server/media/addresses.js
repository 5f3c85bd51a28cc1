import { UUID_PATTERN } from '../http/schemas.js';

const MEDIA_URL = new RegExp(`/media/(${UUID_PATTERN})`, 'g');

export const mediaUrl = (id) => `/media/${id}`;

/** The ids of the photos that a text refers to. */
export const mediaIdsIn = (text) => [...text.matchAll(MEDIA_URL)].map(([, id]) => id);

export const presentPhoto = ({ id, width, height }) => ({
  url: mediaUrl(id),
  thumbUrl: `${mediaUrl(id)}/thumb`,
  width,
  height,
});
