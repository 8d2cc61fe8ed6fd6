import {writeFileSync} from 'node:fs';
import {routes} from '../src/routes';
import {buildOpenApiDocument} from './buildOpenApiDocument';

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`,
);
