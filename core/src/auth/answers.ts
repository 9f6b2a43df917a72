import * as z from 'zod';

/** Sent on `/auth` calls, it keeps the refresh token in a cookie that page scripts cannot read. */
export const WEB_CLIENT_HEADERS = { 'x-client': 'web' } as const;

export const tokensSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional().describe('Left out for the web client, which has a cookie'),
  user_id: z.string(),
});
export type Tokens = z.output<typeof tokensSchema>;

export const mailStatusSchema = z.object({
  mail_configured: z.boolean().describe("When false, codes are written to the server's console"),
});

export const accountSchema = mailStatusSchema.extend({
  user_id: z.string(),
  email: z.string(),
  email_confirmed: z.boolean(),
  has_password: z.boolean(),
});
export type Account = z.output<typeof accountSchema>;
