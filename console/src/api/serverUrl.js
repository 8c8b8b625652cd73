/** The server serves the production build itself. The Vite dev server has another origin. */
export const serverUrl = import.meta.env.VITE_API_URL ?? window.location.origin;
