// Apart from the ports of `npm run dev`, so that tests never touch the development database.
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8181);
export const API_PORT = PREVIEW_PORT + 1;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
