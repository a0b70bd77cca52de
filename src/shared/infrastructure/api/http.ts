import axios, { isAxiosError } from 'axios';
import { i18n } from '@/shared/i18n';
import { toApiError } from './ApiError';

export const API_PREFIX = '/api/v1';
export const REQUEST_TIMEOUT_MS = 15_000;

type Credentials = {
  userId: string;
  token: string;
  onUnauthorized: () => void;
};

let credentials: Credentials | null = null;

export const http = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(apiUrl: string) {
  http.defaults.baseURL = apiUrl + API_PREFIX;
}

export function setCredentials(nextCredentials: Credentials | null) {
  credentials = nextCredentials;
}

export function getUserId(): string | undefined {
  return credentials?.userId;
}

export function getToken(): string | undefined {
  return credentials?.token;
}

http.interceptors.request.use(
  config => {
    config.headers.set('Accept-Language', i18n.language);
    if (credentials) {
      config.headers.setAuthorization(`Bearer ${credentials.token}`);
    }
    return config;
  },
  null,
  // A request must carry the token of the user who was signed in when it was made.
  { synchronous: true },
);

http.interceptors.response.use(undefined, (error: unknown) => {
  if (
    isAxiosError(error) &&
    error.response?.status === 401 &&
    error.config?.headers.Authorization === `Bearer ${credentials?.token}`
  ) {
    credentials?.onUnauthorized();
  }
  throw toApiError(error);
});
