import {z} from 'zod';
import {defineRoute} from '../../http/defineRoute';
import {emptyResponseSchema, idSchema, phoneSchema} from '../../http/fields';
import {sendSignInCode} from './codes';
import {bindingSchema, signInSchema} from './schemas';
import {chooseMembership, signIn} from './service';
import {revokeToken} from './tokens';
import {assertValidPhone} from './users';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/code',
    summary: 'Send a one-time code',
    access: 'public',
    body: z.object({phone: phoneSchema}),
    response: z.object({resendAfterSeconds: z.int()}),
    async handleRequest({context, body}) {
      assertValidPhone(body.phone);
      await sendSignInCode(context, body.phone);
      return {
        resendAfterSeconds: context.config.rateLimits.codeIntervalSeconds,
      };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a one-time code for a token',
    access: 'public',
    body: z.object({phone: phoneSchema, code: z.string().regex(/^\d{6}$/)}),
    response: signInSchema,
    handleRequest: ({context, body}) => signIn(context, body.phone, body.code),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/membership',
    summary: 'Bind the token to one of the memberships of its user',
    access: 'account',
    body: z.object({staffId: idSchema, businessId: idSchema.optional()}),
    response: bindingSchema,
    handleRequest: ({context, body}) =>
      chooseMembership(context, body.staffId, body.businessId),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revoke the token',
    access: 'token',
    response: emptyResponseSchema,
    handleRequest({context}) {
      revokeToken(context);
      return {};
    },
  }),
];
