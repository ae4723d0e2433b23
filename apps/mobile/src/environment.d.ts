declare module '*.otf' {
  const assetId: number;
  export default assetId;
}

declare module '*.module.css' {
  const classNames: Record<string, string>;
  export default classNames;
}

/** Expo inlines these variables when it bundles the app. */
declare const process: {
  env: { EXPO_PUBLIC_API_URL?: string; EXPO_PUBLIC_ENVIRONMENT_LABEL?: string };
};
