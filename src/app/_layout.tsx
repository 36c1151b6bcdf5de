export { CrashScreen as ErrorBoundary } from '@/features/shell/screens/crash-screen';
export {
  RootLayout as default,
  ROUTER_SETTINGS as unstable_settings,
} from '@/features/shell/screens/root-layout';
