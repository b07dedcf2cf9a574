export * from './front';
export * from './import-links';
export * from './members';
export * from './personal';
export * from './together';
