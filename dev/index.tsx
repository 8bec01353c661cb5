/** The browser entry: the real app, with stand-ins for what only a phone has. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '../Root';
import { SampleTag } from './panel/SampleTag';
import { createLiveServices, createSampleServices } from './services';

const isLive = process.env.EXPO_PUBLIC_LIVE_DATA === 'true';
const services = isLive ? createLiveServices() : createSampleServices();

registerRootComponent(() => (
  <>
    <Root services={services} />
    {!isLive && <SampleTag />}
  </>
));
