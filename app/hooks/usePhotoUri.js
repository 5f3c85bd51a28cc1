import { useEffect, useState } from 'react';
import { serverUrl } from '../data/api';
import { fileUri } from '../device/files';

/** Where to load a photo from: undefined while its file is being found, null when there is nothing to show. */
export default function usePhotoUri(photo, { full = false } = {}) {
  const path = photo?.localUri;
  const [found, setFound] = useState(null);

  useEffect(() => {
    let wanted = Boolean(path);
    if (wanted)
      fileUri(path)
        .catch(() => null)
        .then((uri) => wanted && setFound({ path, uri }));
    return () => {
      wanted = false;
    };
  }, [path]);

  if (path && found?.path !== path) return undefined;
  const remote = (!full && photo?.thumbUrl) || photo?.remoteUrl;
  return (path && found.uri) || photo?.uri || (remote ? serverUrl(remote) : null);
}
