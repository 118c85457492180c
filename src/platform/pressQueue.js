/** Holds the latest notification press until the app has a listener that can navigate. */
export function createPressQueue() {
  const listeners = new Set();
  let pendingPress = null;

  function publish(data) {
    pendingPress = listeners.size === 0 ? data : null;
    listeners.forEach((listener) => listener(data));
  }

  function subscribe(listener) {
    listeners.add(listener);
    if (pendingPress) publish(pendingPress);
    return () => {
      listeners.delete(listener);
    };
  }

  return { publish, subscribe };
}
