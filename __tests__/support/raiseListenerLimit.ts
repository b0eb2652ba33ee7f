import {setMaxListeners} from 'node:events';

// Every request in flight listens to the session's AbortSignal, and Node warns above 10.
setMaxListeners(100);
