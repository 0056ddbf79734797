/** Set either variable to test against a server that is already running. */
export const API_URL = process.env.E2E_API_URL ?? 'http://127.0.0.1:8790';
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? 'http://127.0.0.1:8791';
