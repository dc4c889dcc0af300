export * from './folderOrder';
export * from './itemOrder';
export * from './membership';
