import {addDays, SUBSCRIPTION_STATUSES} from '@dinavaravu/domain';
import cors from 'cors';
import express, {type Express} from 'express';
import {z} from 'zod';
import {createApp} from '../src/app';
import type {AppDependencies} from '../src/context';
import {defineRoute} from '../src/http/defineRoute';
import {idParamsSchema} from '../src/http/fields';
import {setSubscription} from '../src/modules/subscription/service';

const SUBSCRIPTION_DAYS = 30;
const statusSchema = z.object({status: z.enum(SUBSCRIPTION_STATUSES)});

const billingRoute = defineRoute({
  method: 'put',
  path: '/dev/subscriptions/{id}',
  summary: 'Set the subscription of a business, as a billing vendor would',
  access: 'public',
  params: idParamsSchema,
  body: statusSchema,
  response: statusSchema,
  handleRequest({context, params, body}) {
    const endDate = addDays(
      context.today,
      body.status === 'lapsed' ? -1 : SUBSCRIPTION_DAYS,
    );
    setSubscription({...context, business: params}, body.status, endDate);
    return body;
  },
});

/** The production app, with CORS for the browser preview and the route of the billing fake. */
export function createDevApp(dependencies: AppDependencies): Express {
  return express().use(
    cors({maxAge: 3600}),
    createApp(dependencies, [billingRoute]),
  );
}
