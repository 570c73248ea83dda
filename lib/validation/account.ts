import { z } from 'zod';

import { zRole } from '@/lib/api/generated/zod.gen';

import { emailSchema, nameSchema, newPasswordSchema } from './fields';

const existingPasswordSchema = z.string().min(1);

export const signInSchema = z.object({ email: emailSchema, password: existingPasswordSchema });

export const signUpSchema = z.object({
  role: z.string().min(1, 'auth.signUp.roleRequired').pipe(zRole),
  email: emailSchema,
  password: newPasswordSchema,
});

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(/^\d{8}$/, 'auth.reset.invalidCode'),
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: existingPasswordSchema,
  password: newPasswordSchema,
});

export const displayNameSchema = z.object({ displayName: nameSchema });
