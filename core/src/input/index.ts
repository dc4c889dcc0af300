export * from './formFields';
export * from './isPossibleSecret';
export * from './parseAddressInput';
export * from './planWalletImport';
export * from './walletList';
