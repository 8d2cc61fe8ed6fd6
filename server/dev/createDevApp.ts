import {addDays} from '@dinavaravu/domain';
import cors from 'cors';
import express, {type Express} from 'express';
import {createApp} from '../src/app';
import type {AppDependencies} from '../src/context';
import {defineRoute} from '../src/http/defineRoute';
import {subscriptionSchema} from '../src/modules/subscription/schemas';
import {
  describeSubscription,
  setSubscription,
} from '../src/modules/subscription/service';

const SUBSCRIPTION_DAYS = 30;

const purchaseRoute = defineRoute({
  method: 'post',
  path: '/dev/purchase',
  summary: 'Activate the subscription, as a billing vendor would',
  access: 'owner',
  response: subscriptionSchema,
  handleRequest({context}) {
    const business = setSubscription(
      context,
      'active',
      addDays(context.today, SUBSCRIPTION_DAYS),
    );
    return describeSubscription({...context, business});
  },
});

/** The production app, with CORS for the browser preview and the route of the billing fake. */
export function createDevApp(dependencies: AppDependencies): Express {
  return express().use(
    cors({maxAge: 3600, exposedHeaders: ['Content-Disposition']}),
    createApp(dependencies, [purchaseRoute]),
  );
}
