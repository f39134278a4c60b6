import { PLACES_FILE, isTown, parseCity } from '../../server/services/cities/cityData.js';
import { openLineFile } from '../../server/services/cities/lineFile.js';

/** Every town and city, largest first. */
export function readCities() {
  const places = openLineFile(PLACES_FILE);
  return places
    .slice(
      0,
      places.firstWhere((line) => !isTown(parseCity(line))),
    )
    .map(parseCity);
}
