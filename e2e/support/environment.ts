const {
  API_PORT = '8000',
  METRO_PORT = '8081',
  DATABASE_URL = 'postgresql://localhost/plomada_dev',
  REDIS_URL = 'redis://localhost:6379/0',
} = process.env;

/** The tests' server runs beside the dev server, with a port and databases of its own. */
export const serverEnvironment = {
  API_PORT: String(Number(API_PORT) + 1),
  DATABASE_URL: `${DATABASE_URL}_e2e`,
  REDIS_URL: REDIS_URL.replace(/\/\d+$/, '/1'),
};

export const API_URL = `http://localhost:${serverEnvironment.API_PORT}`;
export const METRO_URL = `http://localhost:${METRO_PORT}`;
export const PREVIEW_URL = `${METRO_URL}/dev/?api=${API_URL}`;
