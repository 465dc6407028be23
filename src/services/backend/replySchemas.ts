// Schemas of the responses that have no JSON body.
import * as z from 'zod';
import { hasSignature, JPEG_SIGNATURE, SEALED_SIGNATURE } from '@/domain/photos';

export const emptyReply = z.object({}).transform(() => undefined);

export const photoReply = z
  .custom<ArrayBuffer>()
  .transform((body) => new Uint8Array(body))
  .refine((bytes) => hasSignature(bytes, JPEG_SIGNATURE) || hasSignature(bytes, SEALED_SIGNATURE));
