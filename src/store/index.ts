export * from './createAppStore';
export { INSTALL_MARKER, STORAGE_KEYS } from './persistence';
export * from './state';
