import { Image } from 'expo-image';
import { useState } from 'react';
import usePhotoUri from '../hooks/usePhotoUri';
import FilmBox from './FilmBox';

const FILL = { width: '100%', height: '100%' };

/** Fills its parent with a recipe's photo, or with a film box when there is none or it cannot be loaded. */
export default function RecipePicture({ baseSim, photo, full = false, label = '' }) {
  const uri = usePhotoUri(photo, { full });
  const [failedUri, setFailedUri] = useState(null);
  if (uri === undefined) return null;
  if (uri === null || uri === failedUri) return <FilmBox baseSim={baseSim} />;
  return (
    <Image
      source={{ uri, headers: photo.headers }}
      recyclingKey={uri}
      accessibilityLabel={label}
      alt={label}
      contentFit="cover"
      style={FILL}
      onError={() => setFailedUri(uri)}
    />
  );
}
