import { registerApp } from '@/register-app';
import { getPorts } from './addresses';
import { createFakeServices } from './fakes';
import { ignoreInterruptedPlayback } from './ignore-interrupted-playback';
import { createDevFrame } from './panel/dev-frame';

// The API's port has the same offset as this page's.
const portOffset = Number(window.location.port) - getPorts(0).app;
const services = createFakeServices(`http://localhost:${getPorts(portOffset).api}`);

ignoreInterruptedPlayback();
registerApp(services, createDevFrame(services));
