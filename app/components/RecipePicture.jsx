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
  const uri = usePhotoUri(photo, { full });
  const [failedUri, setFailedUri] = useState(null);
  if (uri === null || uri === failedUri) return fallback ?? <FilmBox baseSim={baseSim} />;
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
          onError={() => setFailedUri(uri)}
        />
      )}
      {children}
    </>
  );
}
