export * from './folderOrder';
export * from './itemOrder';
export {
  FOLDER_RULE_FIELDS,
  getFolderMembers,
  getFolderPositions,
  matchesFolderRule,
} from './membership';
