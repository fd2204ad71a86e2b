import { z } from "zod";

// Hermes has no JIT, so generated parsers gain nothing; tests and phones then take one path.
z.config({ jitless: true });

export { z };
