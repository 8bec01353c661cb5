import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';

import type { Alert } from '@/core/alerts/types';

export function openSearch(): void {
  router.navigate('/search');
}

export function openAlert({ placeId, id }: Alert): void {
  router.navigate({ pathname: '/alert', params: { placeId, alertId: id } });
}

/** Closes every screen above the tabs and shows the Forecast tab. */
export function dismissToForecast(): void {
  router.dismissTo('/');
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else dismissToForecast();
}

export function openLink(url: string): void {
  void openBrowserAsync(url);
}
