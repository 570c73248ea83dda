import { z } from 'zod';

import { zProfession } from '@/lib/api/generated/zod.gen';

import { nameSchema, phoneSchema } from './fields';

export const profileSchema = z.preprocess(
  // The free text is hidden, and so ignored, unless the profession is "other".
  (values: { profession: string }) =>
    values.profession === 'other' ? values : { ...values, professionOther: undefined },
  z.object({
    firstName: nameSchema,
    lastName: nameSchema,
    profession: zProfession,
    professionOther: nameSchema.optional(),
    phone: phoneSchema,
    licenceNumber: nameSchema,
  }),
);
