import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';

import { onBackButton } from '@/services/device/back-button';

/** Set by what shows screens outside navigation, as the crisis button does. */
export const GoBackContext = createContext<(() => void) | null>(null);

/** True under a sheet, a dialog, the lock or the crisis screen. */
export const CoveredContext = createContext(false);

/** Whether the screen is one of the tabs, and so has the tab bar under it. */
export function useIsTab(): boolean {
  return useContext(NavigationContext)?.getState()?.type === 'tab';
}

/** How to leave the screen, or null where there is nothing behind it. */
export function useGoBack(): (() => void) | null {
  const outsideNavigation = useContext(GoBackContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isTab = useIsTab();
  return outsideNavigation ?? (navigation && route && !isTab ? () => navigation.goBack() : null);
}

/**
 * Takes over Android's back button, and Escape in the browser, while `handler` is not null and
 * nothing covers the caller: the newest handler wins, and a hidden screen can move on by itself.
 */
export function useBackButton(handler: (() => void) | null): void {
  const onBack = useEffectEvent(() => handler?.());
  const isOn = !useContext(CoveredContext) && handler !== null;
  useEffect(() => (isOn ? onBackButton(() => onBack()) : undefined), [isOn]);
}
