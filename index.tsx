/** The production entry: the real services, on iOS and Android. */
import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create as createAxios } from 'axios';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform, RefreshControl } from 'react-native';

import { registerBackgroundRefresh } from '@/device/backgroundRefresh';
import { createFileCache } from '@/device/fileCache';
import { deviceLocation } from '@/device/location';
import { selectBaseMap } from '@/device/map/selectBaseMap';
import { deviceSystem } from '@/device/system';
import { createIosWidgets } from '@/device/widgets/iosWidgets';
import { registerAndroidWidgets } from '@/device/widgets/registerAndroidWidgets';
import { createSources } from '@/sources/createSources';
import type { Services } from '@/state/services';
import { refreshWidgets } from '@/state/widgets/refreshWidgets';
import { WidgetPlacePicker } from '@/ui/widgets/WidgetPlacePicker';

import { Root } from './Root';

const { extra, version } = Constants.expoConfig ?? {};
const clock = { now: Date.now };
const cache = createFileCache();

// GeoMet's usage policy asks for a descriptive agent. It names the app, not the device.
const headers = { 'User-Agent': `Rainvane/${version}` };

const services: Services = {
  ...createSources({
    clock,
    cache,
    credentials: extra?.weatherKit,
    createAxiosInstance: (baseURL) => createAxios({ baseURL, headers }),
  }),
  clock,
  cache,
  storage: AsyncStorage,
  system: deviceSystem,
  location: deviceLocation,
  widgets:
    Platform.OS === 'ios'
      ? createIosWidgets(extra?.appGroup, clock)
      : registerAndroidWidgets(AsyncStorage, clock, WidgetPlacePicker),
  BaseMap: selectBaseMap({ hasGoogleMapsKey: extra?.hasGoogleMapsKey === true }),
  RefreshControl,
};

void registerBackgroundRefresh(() => refreshWidgets(services));
registerRootComponent(() => <Root services={services} />);
