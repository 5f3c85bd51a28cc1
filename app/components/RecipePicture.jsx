import { Image } from 'expo-image';
import { useState } from 'react';
import usePhotoUri from '../hooks/usePhotoUri';
import FilmBox from './FilmBox';

const FILL = { width: '100%', height: '100%' };

/**
 * Fills its parent with a recipe's photo, and its children over that. When there is none, or it cannot be loaded, it shows
 * `fallback`, which is by default a film box.
 */
export default function RecipePicture({ baseSim, photo, full = false, label = '', fallback, children }) {
  const [failedUris, setFailedUris] = useState([]);
  const wanted = usePhotoUri(photo, { full });
  // Offline, the thumbnail that a card showed may still be at hand.
  const thumbnail = usePhotoUri({ thumbUrl: photo?.thumbUrl });
  const uri = failedUris.includes(wanted) ? thumbnail : wanted;
  if (uri === null || failedUris.includes(uri)) return fallback ?? <FilmBox baseSim={baseSim} />;
  return (
    <>
      {uri && (
        <Image
          source={{ uri, headers: photo.headers }}
          recyclingKey={uri}
          accessibilityLabel={label}
          alt={label}
          contentFit="cover"
          style={FILL}
          onError={() => setFailedUris([...failedUris.slice(-1), uri])}
        />
      )}
      {children}
    </>
  );
}
