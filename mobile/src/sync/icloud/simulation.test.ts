import { CloudBackend } from '../../../test/simulation/cloudBackend';
import { runSimulation, SIMULATION_TIMEOUT_MS } from '../../../test/simulation/runSimulation';

it(
  'three devices converge without a write loop, and lose no edit without offering it back',
  () => runSimulation(() => new CloudBackend()),
  SIMULATION_TIMEOUT_MS,
);
