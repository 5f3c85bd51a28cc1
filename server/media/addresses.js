export const mediaUrl = (id) => `/media/${id}`;

export const presentPhoto = ({ id, width, height }) => ({
  url: mediaUrl(id),
  thumbUrl: `${mediaUrl(id)}/thumb`,
  width,
  height,
});
