/** The server serves the web build itself. */
export const serverOrigin: string | undefined = window.location.origin;
