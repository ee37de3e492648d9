const HTTPS_URL = /^https:\/\/[\w.-]+(:\d+)?(\/[^\s?#]*)?$/i;
const LOOPBACK_URL = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/[^\s?#]*)?$/i;

/** Returns null unless `endpointUrl` is HTTPS, or HTTP on loopback. */
export function parseEndpointUrl(endpointUrl: string | null): string | null {
  const url = endpointUrl?.replace(/\/+$/, "") ?? "";
  return HTTPS_URL.test(url) || LOOPBACK_URL.test(url) ? url : null;
}
