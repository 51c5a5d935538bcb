/** Both are web links that the platform's maps app handles, so they also work when that app is not installed. */
export function getDirectionsUrl(location: string, platform: string): string {
  const destination = encodeURIComponent(location);
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
