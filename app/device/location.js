import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

const PATIENCE_MS = 20_000;

/** Resolves to `{ lat, lng }`, or rejects with a message to show. expo-location works on the web too. */
export async function currentPoint() {
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== 'granted')
    throw new Error('Location is not allowed for this app. Allow it in settings, or set a pin.');
  let timer;
  try {
    const { coords } = await Promise.race([
      // Without `maximumAge`, a browser may answer with a position of any age.
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced, maximumAge: 60_000 }),
      new Promise((_, reject) => (timer = setTimeout(reject, PATIENCE_MS))),
    ]);
    return { lat: coords.latitude, lng: coords.longitude };
  } catch (cause) {
    throw new Error('Your location could not be found. Check that location is on, or set a pin.', { cause });
  } finally {
    clearTimeout(timer);
  }
}
