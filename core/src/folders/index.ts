export * from './folderOrder';
export { planFolderAdditions, planFolderMove } from './itemOrder';
export * from './membership';
