import { registerRootComponent } from 'expo';

import { createApp } from '../src/createApp';
import { createDevDependencies } from './app/createDevDependencies';
import { seedTestLoginOnSignIn } from './app/seedTestLogin';
import { createDevRoot } from './panel/createDevRoot';
import { createHubSimulator, type HubSimulator } from './simulator/hubSimulator';

declare global {
  var hubSimulator: HubSimulator;
}

globalThis.hubSimulator = createHubSimulator();

const dependencies = createDevDependencies(globalThis.hubSimulator);
const { App, services } = createApp(dependencies);
seedTestLoginOnSignIn(services, dependencies);

registerRootComponent(createDevRoot(App, services, globalThis.hubSimulator));
