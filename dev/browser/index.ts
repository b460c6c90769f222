import './airplane-mode';
import '@expo/metro-runtime';
import './icon-font';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';

import { PhoneFrame } from './frame/phone-frame';
import { createStandIns } from './stand-ins';

const MIN_FRAME_WINDOW_WIDTH = 860;

if (window.innerWidth >= MIN_FRAME_WINDOW_WIDTH) {
  registerRootComponent(PhoneFrame);
} else {
  const { services, controls } = createStandIns();
  window.evenside = controls;
  registerRootComponent(() => createElement(App, { services }));
}
