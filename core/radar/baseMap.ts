import type { EdgeInsets, Viewport } from './viewport';

/** The map service. It draws only the ground; the echoes and the pin are laid over it. */
export interface BaseMapProps {
  /** The map jumps there when it mounts, and whenever this is a new object. */
  target: Viewport;
  /** The edges that controls cover. The map keeps its logo and legal link inside them. */
  padding: EdgeInsets;
  /** The map is moving and cannot report where it is until the next `onViewportChange`. */
  onMoveStart(): void;
  onViewportChange(viewport: Viewport): void;
}
