export * from './model/settingsStore';
