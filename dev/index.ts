import {createElement, type ReactElement} from 'react';
import {AppRegistry, NativeModules} from 'react-native';
import {App} from '../App';
import {name as appName} from '../app.json';
import {createNativeServices} from '../src/services/native/createNativeServices';
import type {Services} from '../src/services/types';
import {createFakeBilling} from './fakes/billing';

const DEV_SERVER_PORT = 3000;

// The dev server runs on the host that served this bundle.
const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
const apiBaseUrl = bundleUrl.replace(/:\d+\/.*$/, `:${DEV_SERVER_PORT}`);

const services: Services = {
  ...createNativeServices(apiBaseUrl),
  createBilling: createFakeBilling,
};

const Root = (): ReactElement => createElement(App, {services});

AppRegistry.registerComponent(appName, () => Root);
