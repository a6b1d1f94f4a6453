export * from './cards';
export * from './fillIns';
export * from './packs';
export * from './phrases';
export * from './places';
export * from './props';
