import type { Badge } from '../components/StatusBadge';
import type { Figure } from '../formatting/Figure';

/** The answer that a screen pins in its header. */
export type Summary = {
  main: Figure;
  /** Up to three supporting figures. */
  details: Figure[];
  badge?: Badge;
  /** What is still needed. Shown while `main` has no value. */
  hint?: string;
  /** Covers the figures in red. */
  alert?: { title: string; message: string };
};
