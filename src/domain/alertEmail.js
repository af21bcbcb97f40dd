import { z } from 'zod';

const MAX_ADDRESS_LENGTH = 254;
const ADDRESS_MESSAGE = 'market.email.addressInvalid';

/** Validates the address form. The messages are locale keys. */
export const addressFormSchema = z.object({
    address: z
        .string()
        .trim()
        .max(MAX_ADDRESS_LENGTH, ADDRESS_MESSAGE)
        .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: ADDRESS_MESSAGE }))
});

/** Validates the confirmation form. A pasted code can contain spaces. */
export const codeFormSchema = z.object({
    code: z
        .string()
        .transform((text) => text.replace(/\s/g, ''))
        .pipe(z.string().regex(/^\d{6}$/, 'market.email.codeInvalid'))
});
