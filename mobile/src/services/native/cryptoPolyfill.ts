import { getRandomValues, randomUUID } from 'expo-crypto';

// Hermes has no `crypto` global, and ical-generator calls `crypto.randomUUID()` for every event.
Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } });
