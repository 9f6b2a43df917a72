import { normalizeIP } from '@fastify/rate-limit';

import {
  codeRequestSchema,
  codeSignInSchema,
  mailStatusSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
  tokensSchema,
} from '@bookkeeping/core/auth';

import { sendCode } from '../../services/accounts/codes';
import {
  resetPassword,
  signInWithCode,
  signInWithPassword,
  signUp,
} from '../../services/accounts/sign-in';
import { limitRate } from '../rate-limit';
import { handOver } from '../refresh-cookie';
import type { Routes } from '../types';

const tags = ['Sign-in'];
const response = { 200: tokensSchema };

export const signInRoutes: Routes = (api, context) => {
  api.addHook('onRequest', limitRate(api, context.config.authRateLimit));

  api.post(
    '/auth/signup',
    { schema: { tags, summary: 'Create an account', body: signUpSchema, response } },
    async ({ body }, reply) => handOver(reply, await signUp(context, body.email, body.password)),
  );

  api.post(
    '/auth/login',
    { schema: { tags, summary: 'Sign in with a password', body: signInSchema, response } },
    async ({ body, ip }, reply) =>
      handOver(reply, await signInWithPassword(context, body, normalizeIP(ip))),
  );

  api.post(
    '/auth/code/request',
    {
      schema: {
        tags,
        summary: 'Mail a one-time code, whether or not the email has an account',
        body: codeRequestSchema,
        response: { 202: mailStatusSchema },
      },
    },
    async ({ body }, reply) => {
      await sendCode(context, body.email);
      return reply.status(202).send({ mail_configured: context.mailer.configured });
    },
  );

  api.post(
    '/auth/code/verify',
    { schema: { tags, summary: 'Sign in or up with a code', body: codeSignInSchema, response } },
    async ({ body }, reply) => handOver(reply, await signInWithCode(context, body)),
  );

  api.post(
    '/auth/password/reset',
    {
      schema: { tags, summary: 'Set a password with a code', body: passwordResetSchema, response },
    },
    async ({ body }, reply) =>
      handOver(reply, await resetPassword(context, body.email, body.code, body.password)),
  );
};
