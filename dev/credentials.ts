import type { WeatherKitCredentials } from '@/sources/weatherkit/credentials';

/** A throwaway key that only the sample server accepts. It belongs to no Apple account. */
export const SAMPLE_CREDENTIALS: WeatherKitCredentials = {
  teamId: 'SAMPLETEAM',
  serviceId: 'com.example.rainvane',
  keyId: 'SAMPLEKEY1',
  privateKey: `-----BEGIN PRIVATE KEY-----
MIGHAgEAMBMGByqGSM49AgEGCCqGSM49AwEHBG0wawIBAQQgbEgK/XWaT87LjC00
gh2WNWRVRjAMFJx39QrvrHe6cz2hRANCAATAR+ygubou+Xds39l42JoSidJQ0MbR
ZC986bBA/NNCIyLMzItBir2CcM4tEwF97r4NN/QH2aj3ZSb9o/3bI4Yd
-----END PRIVATE KEY-----`,
};
