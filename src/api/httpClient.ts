import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 30_000;

export function createHttpClient(baseURL: string, adapter?: AxiosAdapter): AxiosInstance {
  return axios.create({ baseURL, adapter, timeout: REQUEST_TIMEOUT_MS });
}
