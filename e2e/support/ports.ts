const basePort = Number(process.env.E2E_PORT ?? 4610);

export const APP_PORT = basePort;
export const API_PORT = basePort + 1;
export const FAKE_API_PORT = basePort + 2;
