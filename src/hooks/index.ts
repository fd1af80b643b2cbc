export * from './appContext';
export * from './ticker';
export * from './useAnnouncement';
export * from './useFormatter';
export * from './useMotion';
export * from './useNow';
export * from './useSchedule';
