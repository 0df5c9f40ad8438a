import './lib/intlPolyfills';

import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import {App} from './App';
import {defineBackgroundSync} from './lib/backgroundSync';
import {createServices} from './lib/services';

const services = createServices();

// The system can start this file with no screen, only to run the task.
defineBackgroundSync(services);

registerRootComponent(() => createElement(App, {services}));
