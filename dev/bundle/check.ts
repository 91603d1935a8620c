import { checkBundles } from './bundles';
import { checkNativeConfig } from './native-config';

const checks = Object.entries({ ...(await checkBundles()), ...(await checkNativeConfig()) });
const failed = checks.filter(([, faults]) => faults.length > 0);

for (const [name, faults] of failed) console.error(`${name}: ${faults.join(', ')}`);
console.log(`${checks.length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;
