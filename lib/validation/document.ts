import { z } from 'zod';

import { zDocumentType } from '@/lib/api/generated/zod.gen';

export const documentDetailsSchema = z.object({
  type: zDocumentType,
  expiresOn: z.string().transform((date) => date || undefined),
});
