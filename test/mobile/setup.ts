import { notifyManager, timeoutManager } from '@tanstack/react-query';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Component tests have no server: writes succeed, and reads and calls stay pending.
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: jest.fn(() => jest.fn()),
  getDoc: jest.fn(mockPendingRequest),
  getDocs: jest.fn(mockPendingRequest),
  getDocFromServer: jest.fn(mockPendingRequest),
  getDocsFromServer: jest.fn(mockPendingRequest),
  getCountFromServer: jest.fn(mockPendingRequest),
  disableNetwork: jest.fn(async () => {}),
  enableNetwork: jest.fn(async () => {}),
  setDoc: jest.fn(async () => {}),
  updateDoc: jest.fn(async () => {}),
  deleteDoc: jest.fn(async () => {}),
  writeBatch: jest.fn(() => ({
    set: jest.fn(),
    delete: jest.fn(),
    commit: jest.fn(async () => {}),
  })),
}));

jest.mock('firebase/functions', () => ({
  ...jest.requireActual('firebase/functions'),
  httpsCallable: jest.fn(() => mockPendingRequest),
}));

function mockPendingRequest() {
  return new Promise(() => {});
}

// The default, a timer, would update components after act() has returned.
notifyManager.setScheduler(queueMicrotask);

// Garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

/** Logged by bottom-sheet and draggable-flatlist about their own code. */
const LIBRARY_WARNING_PATTERN =
  /Dependencies should only be used on the web|scrollable node handle|InteractionManager/;
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING_PATTERN.test(String(message))) {
    logWarning(message, ...details);
  }
};
