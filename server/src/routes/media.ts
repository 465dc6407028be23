import * as z from 'zod';
import { mediaRef, uploadQuery } from '@/domain/sync/protocol';
import { openPhoto, storePhoto } from '../lib/photos';
import { answers, answersNothing, type Routes } from './shapes';

const file = { schema: z.unknown().meta({ type: 'string', format: 'binary' }) };

export const mediaRoutes: Routes = async (api, { resources }) => {
  // An upload is judged by its bytes as they stream in, whatever it claims to be.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, _body, done) => done(null));

  api.route({
    method: 'POST',
    url: '/media',
    schema: {
      summary: 'Upload one size of a photo',
      description:
        'The body is the bytes of a JPEG or, in the personal journal, of a sealed vault file. ' +
        'Safe to repeat: stored bytes are never replaced.',
      querystring: uploadQuery,
      response: answersNothing,
    },
    async handler({ caller, query, raw, headers }, reply) {
      await storePhoto(
        resources,
        caller.userId,
        query,
        raw,
        Number(headers['content-length'] ?? 0),
      );
      return reply.status(204).send();
    },
  });

  api.route({
    method: 'GET',
    url: '/media/:id',
    schema: {
      summary: 'Download a photo from any journal that the caller holds',
      params: mediaRef.pick({ id: true }),
      querystring: mediaRef.pick({ size: true }),
      response: answers({
        description: 'The bytes that were uploaded.',
        content: { 'image/jpeg': file, 'application/octet-stream': file },
      }),
    },
    async handler({ caller, params, query }, reply) {
      const photo = await openPhoto(resources, caller.userId, { ...params, ...query });
      return reply
        .type(photo.contentType)
        .header('content-length', photo.bytes)
        .send(photo.content);
    },
  });
};
