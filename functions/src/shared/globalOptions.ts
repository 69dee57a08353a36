import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '@/lib/backend/callables';

// An instance serves 80 calls at once. The cap bounds the bill under a flood of calls.
setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB', maxInstances: 10 });
