// These differ from the ports of `npm run dev`, so that both can run at once.
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4173);
export const API_PORT = PREVIEW_PORT + 1;

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const API_URL = `http://localhost:${API_PORT}`;
