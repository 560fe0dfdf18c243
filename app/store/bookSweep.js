import { sweepBooks } from '../services/books';
import { logAs } from '../services/errors';

const AFTER_LAUNCH_MS = 2000;

/** Frees the space of removed books once a launch, off its busiest moment. Returns the way to stop. */
export function startBookSweep(app) {
  const timer = setTimeout(() => sweepBooks(app).catch(logAs('removing old books')), AFTER_LAUNCH_MS);
  return () => clearTimeout(timer);
}
