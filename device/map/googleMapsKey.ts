const KEY_VARIABLE = 'GOOGLE_MAPS_ANDROID_API_KEY';

/** Runs when the app is configured. Throws if an Android store build would lack its base map. */
export function readGoogleMapsKey(env: Record<string, string | undefined>): string | undefined {
  const key = env[KEY_VARIABLE]?.trim() || undefined;
  if (!key && env.EAS_BUILD_PROFILE === 'production' && env.EAS_BUILD_PLATFORM !== 'ios') {
    throw new Error(`${KEY_VARIABLE} is required for the production profile on Android`);
  }
  return key;
}
