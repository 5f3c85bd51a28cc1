import { useState } from 'react';

/** The photos of a form, which start as `given`. */
export default function usePhotoList(given) {
  const [openedPhotos] = useState(given);
  const [photos, setPhotos] = useState(given);
  const [isPreparingPhotos, setIsPreparingPhotos] = useState(false);
  const hasNewPhotos = isPreparingPhotos || photos !== openedPhotos;
  return { photos, setPhotos, openedPhotos, isPreparingPhotos, setIsPreparingPhotos, hasNewPhotos };
}
