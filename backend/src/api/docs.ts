import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { TABLE_NAMES, TABLE_SCHEMAS } from '@bookkeeping/core/model';

import type { Api } from './types';
import { version } from '../../package.json';

const errorSchema = z
  .object({ error: z.object({ code: z.string(), message: z.string() }) })
  .describe('A refusal, with a message that is fit to show');

/** The sync calls judge rows one by one, so their own schemas do not describe them. */
const describeRows = () =>
  Object.fromEntries<object>(
    TABLE_NAMES.map((table) => [table, z.toJSONSchema(TABLE_SCHEMAS[table], { io: 'input' })]),
  );

/** OpenAPI docs generated from the routes' schemas: a page at /docs, the document at /docs/json. */
export async function addDocs(api: Api) {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Self Employed Bookkeeping', version },
      components: {
        get schemas() {
          return describeRows();
        },
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: ({ schema, ...route }) => {
      const answers = schema?.response ?? { 200: z.unknown() };
      const response = { ...answers, '4xx': errorSchema };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });
  await api.register(swaggerUi, { routePrefix: '/docs', uiConfig: { layout: 'BaseLayout' } });
}
