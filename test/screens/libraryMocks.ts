import { notifyManager } from '@tanstack/react-query';

// The default, `setTimeout(0)`, takes 1 ms of fake time when it is called from another timer.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

// expo-router's testing library installs this module in place of Reanimated. The original lacks
// `useReducedMotion` and transpiles the whole library. Motion and swipes run in e2e/appearance.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  default: { View: 'View', createAnimatedComponent: (Component: unknown) => Component },
  useReducedMotion: () => true,
  useSharedValue: () => undefined,
  useDerivedValue: () => undefined,
  useAnimatedProps: () => undefined,
  useAnimatedStyle: () => undefined,
}));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => 'Swipeable');

// `registerApp` loads the fonts before the first render.
jest.mock('expo-font', () => ({ isLoaded: () => true }));

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: (uri: string, setup: (player: object) => void) =>
    jest.requireActual('react').useState(() => {
      const player = Object.assign(new globalThis.expo.EventEmitter(), { uri, play: jest.fn() });
      setup(player);
      return player;
    })[0],
}));
