export {
  AppRoot as default,
  Crashed as ErrorBoundary,
} from '@/wiring/app-root';

/** A link straight to an editor still has Home behind it. */
export const unstable_settings = { anchor: 'index' };
