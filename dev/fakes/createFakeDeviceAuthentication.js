export function createFakeDeviceAuthentication() {
  return {};
}
