import {randomUUID} from 'node:crypto';
import {LIMITS} from '@dinavaravu/domain';
import {z} from 'zod';
import {defineRoute} from '../../http/defineRoute';
import {idSchema} from '../../http/fields';
import {PHOTO_SIZES} from './photoFiles';
import {readPhoto, storePhoto} from './service';

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    summary: 'Upload a JPEG',
    access: 'field',
    maxUploadBytes: LIMITS.photoBytes,
    body: z.object({key: idSchema.optional()}),
    response: z.object({key: z.string()}),
    async handleRequest({context, body, getFile}) {
      const key = body.key ?? randomUUID();
      await storePhoto(context, key, getFile().content);
      return {key};
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/{key}',
    summary: 'Download a photo or its thumbnail',
    access: 'staff',
    params: z.object({key: idSchema}),
    query: z.object({size: z.enum(PHOTO_SIZES).default('full')}),
    response: ['image/jpeg'],
    handleRequest: async ({context, params, query}) => ({
      contentType: 'image/jpeg',
      content: await readPhoto(context, params.key, query.size),
    }),
  }),
];
