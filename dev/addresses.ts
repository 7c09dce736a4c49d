export interface Ports {
  app: number;
  api: number;
  smtp: number;
  inbox: number;
}

export function getPorts(offset: number): Ports {
  return { app: 8081 + offset, api: 8000 + offset, smtp: 1025 + offset, inbox: 1080 + offset };
}

export const DEFAULT_DATABASE_URL = 'postgresql://postgres:postgres@localhost:5432/aplomb';
