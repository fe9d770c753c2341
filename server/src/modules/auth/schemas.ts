import { z } from 'zod';
import { describeRule } from '../../http/validation.js';
import { userSchema } from '../users/schemas.js';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      // Korean and Japanese keyboards can enter full-width digits.
      .normalize('NFKC')
      .trim()
      .refine(
        (code) => /^\d{6}$/.test(code),
        describeRule('Expected 6 digits', {
          en: 'Enter the 6-digit code.',
          ko: '6자리 코드를 입력해 주세요.',
          ja: '6桁のコードを入力してください。',
        }),
      ),
  })
  .meta({ id: 'CodeVerification' });

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
