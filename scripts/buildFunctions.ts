import { bundleFunctions } from './support/bundleFunctions';
import { runScript } from './support/runScript';

runScript(() =>
  bundleFunctions({
    entry: 'functions/src/index.ts',
    outfile: 'functions/lib/index.js',
    watch: false,
  }),
);
