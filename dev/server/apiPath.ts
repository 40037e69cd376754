/** The API shares the page's origin, so the bundle holds no address and the server needs no CORS. */
export const API_PATH = '/api';
