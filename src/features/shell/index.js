export {default as AppShell} from './AppShell';
export {default as ScreenBoundary} from './ScreenBoundary';
export {default as ScreenFrame} from './ScreenFrame';
export {SCREEN_OPTIONS} from './screenOptions';
export {default as TabBar} from './TabBar';
export {lazyScreen, needingPhrase} from './lazyScreen';
