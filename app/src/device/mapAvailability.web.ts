export function isMapAvailable(): boolean {
  return true;
}
