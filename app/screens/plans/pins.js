import zoneAt from '@photostructure/tz-lookup';
import { describePoint } from '../../../core/light';

/** A place for a point, named by its coordinates. The zone is looked up offline, and may be wrong near a border. */
export const pinAt = ({ lat, lng }) => ({
  lat,
  lng,
  placeName: describePoint({ lat, lng }),
  timeZone: zoneAt(lat, lng),
});
