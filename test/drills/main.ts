import { parseArgs } from 'node:util';
import { runDrill } from './drill';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    operations: { type: 'string', default: '10000' },
    kills: { type: 'string', default: '20' },
  },
});

const { figures, violations } = await runDrill({
  seed: values.seed,
  operationCount: Number(values.operations),
  killCount: Number(values.kills),
});
console.table(figures);
console.table(violations);
process.exitCode = Object.values(violations).some((count) => count > 0) ? 1 : 0;
