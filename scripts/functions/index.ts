// Usage: npm run build:functions. Writes the deployable package to build/functions.
import { buildFunctions } from './buildFunctions';

void buildFunctions('functions/src/index.ts', 'build/functions');
