import './airplane-mode';
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { PhoneFrame } from './frame/phone-frame';
import { PreviewApp } from './preview-app';

const MIN_FRAME_WINDOW_WIDTH = 860;

registerRootComponent(window.innerWidth >= MIN_FRAME_WINDOW_WIDTH ? PhoneFrame : PreviewApp);
