import * as fc from 'fast-check';

// `RUNS=1000000 npx jest --selectProjects unit -t fuzz` makes the long run.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270107), numRuns: Number(process.env.RUNS ?? 300) });
