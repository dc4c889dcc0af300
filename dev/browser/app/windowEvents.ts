import type { PushMessage, Unsubscribe } from '../../../mobile/src/device';

/** The dev panel and the browser tests dispatch these on the app's window in place of iOS. */
declare global {
  interface WindowEventMap {
    'rangebell:link': CustomEvent<string>;
    'rangebell:push-tap': CustomEvent<PushMessage>;
    'rangebell:push-token': CustomEvent<string>;
  }
}

export function subscribeToWindowEvent<Type extends keyof WindowEventMap>(
  type: Type,
  listener: (event: WindowEventMap[Type]) => void,
): Unsubscribe {
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
}
