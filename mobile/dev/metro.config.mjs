import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);
// The street tiles of the preview's map.
config.resolver.assetExts.push('mvt');

export default config;
