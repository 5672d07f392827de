import * as fc from 'fast-check';

// `RUNS=1000000 npx jest -t fuzz --selectProjects unit` makes the long run.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270107), numRuns: Number(process.env.RUNS ?? 300) });
