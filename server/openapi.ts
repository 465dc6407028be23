// Makes docs/openapi.json from the routes' own schemas: npx tsx server/openapi.ts
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { format, resolveConfig } from 'prettier';
import { version } from './package.json';
import { addRoutes, createApi } from './src/api';
import { gatherResources } from './src/lib/resources';
import { readSettings } from './src/settings';

export const OPENAPI_FILE = path.join(__dirname, '../docs/openapi.json');

export async function describeApi(): Promise<string> {
  // The routes are only listed, so nothing connects to these.
  const settings = readSettings({
    DATABASE_URL: 'postgres://localhost/fondays',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'hello@example.com',
    MEDIA_DIR: 'media',
    PUBLIC_URL: 'https://sync.example.com',
    PORT: '8080',
  });
  const api = createApi(settings);
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fondays sync API', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  await addRoutes(api, gatherResources(settings, api.log));
  await api.ready();
  const style = { ...(await resolveConfig(OPENAPI_FILE)), filepath: OPENAPI_FILE };
  return format(JSON.stringify(api.swagger()), style);
}

if (process.argv[1] === __filename)
  void describeApi().then((json) => writeFile(OPENAPI_FILE, json));
