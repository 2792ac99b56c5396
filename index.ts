// Defines `crypto.getRandomValues`, which uuid needs and Hermes lacks. It must load first.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { unavailableAdGate } from '@services/adGate/unavailableAdGate';
import { unavailableBilling } from '@services/billing/unavailableBilling';
import { createDeviceServices } from '@services/createDeviceServices';
import type { Services } from '@services/types';

import { App } from './App';

const services: Services = {
  ...createDeviceServices(),
  adGate: unavailableAdGate,
  billing: unavailableBilling,
};

registerRootComponent(() => createElement(App, { services }));
