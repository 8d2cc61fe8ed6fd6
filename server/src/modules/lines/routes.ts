import {defineResourceRoutes} from '../../http/defineResourceRoutes';
import {lineInputSchema, linePatchSchema, lineSchema} from './schemas';
import {deleteLine, patchLine, putLine, readLine} from './service';

export const lineRoutes = defineResourceRoutes({
  path: '/lines/{id}',
  description: 'a line',
  inputSchema: lineInputSchema,
  patchSchema: linePatchSchema,
  responseSchema: lineSchema,
  readResource: readLine,
  putResource: putLine,
  patchResource: patchLine,
  deleteResource: deleteLine,
});
