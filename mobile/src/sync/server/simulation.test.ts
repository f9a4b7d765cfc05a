import { runSimulation, SIMULATION_TIMEOUT_MS } from '../../../test/simulation/runSimulation';
import { ServerBackend } from '../../../test/simulation/serverBackend';

it(
  'three members converge, drain their queues and lose no edit without offering it back',
  () => runSimulation(() => new ServerBackend()),
  SIMULATION_TIMEOUT_MS,
);
