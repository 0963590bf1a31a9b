export {default as AppShell} from './AppShell';
export {default as ScreenBoundary} from './ScreenBoundary';
export {default as TabBar} from './TabBar';
