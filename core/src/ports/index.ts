export * from './callables';
export * from './ChainCache';
export * from './ChainReader';
export * from './PushSender';
