import * as z from 'zod';

import {
  accountSchema,
  emailChangeSchema,
  emailConfirmSchema,
  passwordChangeSchema,
} from '@bookkeeping/core/auth';

import {
  changePassword,
  confirmEmail,
  correctEmail,
  deleteAccount,
  readAccount,
} from '../../services/accounts/account';
import { limitRate } from '../rate-limit';
import type { Routes } from '../types';

const tags = ['Account'];
const response = { 200: accountSchema };

export const accountRoutes: Routes = (api, context) => {
  // Hashing a password is slow on purpose, so these calls get the sign-in allowance.
  const onRequest = limitRate(api, context.config.authRateLimit, (request) => request.userId);

  api.get('/account', { schema: { tags, summary: 'Read the account', response } }, (request) =>
    readAccount(context, request),
  );

  api.post(
    '/account/email/confirm',
    { schema: { tags, summary: 'Confirm the email by code', body: emailConfirmSchema, response } },
    async (request) => {
      await confirmEmail(context, request, request.body.code);
      return readAccount(context, request);
    },
  );

  api.put(
    '/account/email',
    {
      onRequest,
      schema: { tags, summary: 'Correct an unconfirmed email', body: emailChangeSchema, response },
    },
    async (request) => {
      await correctEmail(context, request, request.body.email, request.body.password);
      return readAccount(context, request);
    },
  );

  api.put(
    '/account/password',
    {
      onRequest,
      schema: { tags, summary: 'Change the password', body: passwordChangeSchema, response },
    },
    async (request) => {
      await changePassword(context, request, request.body.current_password, request.body.password);
      return readAccount(context, request);
    },
  );

  api.delete(
    '/account',
    { schema: { tags, summary: 'Delete the account and its data', response: { 204: z.null() } } },
    async (request, reply) => {
      await deleteAccount(context, request);
      return reply.status(204).send(null);
    },
  );
};
