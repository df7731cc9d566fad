import { vi } from 'vitest';

// Gives each test file its own instance of the project's modules. Packages stay loaded.
vi.resetModules();
