import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { imitatePhone } from './imitatePhone';
import { seedPreview } from './seedPreview';
import { createBrowserServices } from './services/createBrowserServices';

async function startPreview(): Promise<void> {
  imitatePhone();
  const services = await createBrowserServices();
  await seedPreview(services);
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
