import { route } from '../http/route.js';
import { described, listOf, object, orNull, text } from '../http/schemas.js';
import { searchPlaces } from './search.js';

const degrees = { type: 'number' };
const place = object({ name: text, region: orNull(text), country: text, lat: degrees, lng: degrees, timeZone: text });

export async function placeRoutes(app) {
  route(app, 'GET /places', {
    summary: 'Find towns by name. Places: GeoNames, CC BY 4.0. Time zones: © OpenStreetMap contributors, ODbL',
    access: 'anyone',
    limit: 'places',
    querystring: object({
      query: described({ ...text, maxLength: 100 }, 'Beginnings of words in the name, then in the region or country'),
    }),
    response: object({ items: listOf(place) }),
    handler: ({ query }) => ({ items: searchPlaces(query.query) }),
  });
}
