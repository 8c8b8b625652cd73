/** Returns the URL of a page that the server hosts, such as `/auth/sign-in` or `/terms`. */
export function buildPageUrl(baseUrl, path, parameters) {
  return `${new URL(path, baseUrl)}?${new URLSearchParams(parameters)}`;
}
