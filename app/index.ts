import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { devicePushGateway } from '@/device/devicePushGateway';
import { getServerUrl } from '@/device/serverUrl';

registerRootComponent(() =>
  createElement(App, { serverUrl: getServerUrl(), pushGateway: devicePushGateway }),
);
