/** The web build is served by the API's own server. */
export const SERVER_URL = window.location.origin;
