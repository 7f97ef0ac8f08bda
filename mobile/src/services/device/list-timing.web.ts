import { InteractionManager } from 'react-native';

/**
 * In a browser a list adds its next rows when idle, which may never come after a fast scroll. With a
 * deadline, it uses a timer.
 */
export function keepListsFilling(): void {
  InteractionManager.setDeadline(16);
}
