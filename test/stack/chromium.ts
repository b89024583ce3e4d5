import { requireChromium } from './prerequisites';

// Each new context would start a spare process and load the address bar's two pop-up pages.
const UNUSED_FEATURES = [
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

// Chromium heeds only the last --disable-features, so ours has to repeat Playwright's.
const DISABLED_BY_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];

export function chromiumLaunchOptions() {
  const disabled = [...DISABLED_BY_PLAYWRIGHT, ...UNUSED_FEATURES];
  return {
    executablePath: requireChromium(),
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${disabled.join()}`],
  };
}
