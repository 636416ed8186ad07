import './app/randomUuidPolyfill';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { getServerUrl } from '@/device/serverUrl';
import { createLocalPushGateway } from './app/localPushGateway';

const serverUrl = getServerUrl();
const pushGateway = createLocalPushGateway(serverUrl);

registerRootComponent(() => createElement(App, { serverUrl, pushGateway }));
