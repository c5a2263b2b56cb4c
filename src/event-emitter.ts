import type { EventSource, Subscription } from '../modules/webcast';

/** An event source with the same subscription interface as the native module's. */
export class EventEmitter<Events> implements EventSource<Events> {
  private readonly listeners: { [Name in keyof Events]?: Set<(event: Events[Name]) => void> } = {};

  addListener<Name extends keyof Events>(
    name: Name,
    listener: (event: Events[Name]) => void,
  ): Subscription {
    const listeners = (this.listeners[name] ??= new Set());
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }

  emitEvent<Name extends keyof Events>(name: Name, event: Events[Name]): void {
    this.listeners[name]?.forEach((listener) => listener(event));
  }
}
