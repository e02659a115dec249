export const CLUJ = { lat: 46.771, lng: 23.6, countyCode: 'CJ', city: 'Cluj-Napoca' };
export const FLORESTI = { lat: 46.746, lng: 23.494, countyCode: 'CJ', city: 'Florești' };
export const BRASOV = { lat: 45.649, lng: 25.606, countyCode: 'BV', city: 'Brașov' };

export const northOf = (place, km) => ({ ...place, lat: place.lat + km / 111.195 });

export const hoursFromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

/** Written apart from the product's own formula, so that each checks the other. */
export function greatCircleKm(a, b) {
  const rad = Math.PI / 180;
  const h =
    Math.sin(((a.lat - b.lat) * rad) / 2) ** 2 +
    Math.cos(a.lat * rad) * Math.cos(b.lat * rad) * Math.sin(((a.lng - b.lng) * rad) / 2) ** 2;
  return 2 * 6371 * Math.atan2(Math.sqrt(h), Math.sqrt(1 - h));
}
