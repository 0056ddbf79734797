/** Four decimals place a stamp to about 10 metres. */
const COORDINATE_SCALE = 4;

/** "12.9716° N, 77.5946° E", or null for a row that was saved without a location. */
export function formatCoordinates(row: { lat: number | null; lng: number | null }): string | null {
  const { lat, lng } = row;
  if (lat === null || lng === null) return null;
  const formatDegrees = (degrees: number): string => Math.abs(degrees).toFixed(COORDINATE_SCALE);
  return `${formatDegrees(lat)}° ${lat < 0 ? 'S' : 'N'}, ${formatDegrees(lng)}° ${lng < 0 ? 'W' : 'E'}`;
}
