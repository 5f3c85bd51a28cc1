import { describePoint, isKnownZone } from '../../../core/light';
import { nearestZone } from '../../../core/light/nearestZone';

/** A place for a point, named by its coordinates. */
export const pinAt = ({ lat, lng }) => ({
  lat,
  lng,
  placeName: describePoint({ lat, lng }),
  timeZone: nearestZone({ lat, lng }),
});

/** A place for the device's own position. Its clock knows which side of a border it is on, unless it just says UTC. */
export function placeHere(point) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const isLocal = isKnownZone(timeZone) && !/^(UTC|Etc\/)/.test(timeZone);
  return { ...pinAt(point), ...(isLocal && { timeZone }) };
}
