import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(254));
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(128);
