/** The port on which `npm run dev` serves the API, and on which the dev entry point expects it. */
export const DEV_API_PORT = 8787;
