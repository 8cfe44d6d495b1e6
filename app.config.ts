import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Arcjoule',
  slug: 'arcjoule',
  scheme: 'arcjoule',
  experiments: { reactCompiler: true },
};

export default config;
