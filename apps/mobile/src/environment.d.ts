declare module '*.otf' {
  const assetId: number;
  export default assetId;
}

/** Expo inlines these variables when it bundles the app. */
declare const process: {
  env: { EXPO_PUBLIC_API_URL?: string; EXPO_PUBLIC_ENVIRONMENT_LABEL?: string };
};
