import * as z from 'zod';
import {
  daySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timeSchema,
  uploadResultSchema,
} from './fields';

/** What the caregiver confirmed. It never changes afterwards. */
export const signoffSchema = z.object({
  id: idSchema,
  agencyId: idSchema,
  caregiverId: idSchema,
  clientId: idSchema,
  day: daySchema,
  signedAt: timeSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
});
export type Signoff = z.infer<typeof signoffSchema>;

/** A document of `liveInSignoffs`, before or after the server has processed it. */
export const signoffDocumentSchema = signoffSchema.extend(uploadResultSchema.shape);
export type SignoffDocument = z.infer<typeof signoffDocumentSchema>;
