import { z } from 'zod';

// The Content-Security-Policy forbids `new Function`, with which zod compiles
// schemas. This must run before the first schema is created.
z.config({ jitless: true });
