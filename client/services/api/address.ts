// The web build leaves this unset, as it is served by the API itself.
const ORIGIN = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') ?? '';

/** Resolves a path on the server: the API's, the hub's or a photo's. */
export function serverUrl(path: string): string {
  return ORIGIN + path;
}
