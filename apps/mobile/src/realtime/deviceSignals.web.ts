import { onlineManager } from '@tanstack/react-query';

/** TanStack Query follows the browser's events itself, but assumes that a page starts online. */
export function watchDevice(): void {
  onlineManager.setOnline(navigator.onLine);
}
