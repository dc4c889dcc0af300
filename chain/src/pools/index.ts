export { createPoolReader } from './createPoolReader';
