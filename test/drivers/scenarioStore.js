import { SCENARIOS } from '../../dev/scenarios/scenarios';
import { seedServices } from '../../dev/scenarios/seedServices';
import { createTestServices } from './services';
import { launchStore } from './store';

/** Returns a hydrated store with the data of `SCENARIOS[name]`. */
export async function createScenarioStore(name) {
  const services = await createTestServices();
  await seedServices(services, SCENARIOS[name]);
  return launchStore(services);
}
