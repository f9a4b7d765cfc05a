export { TEST_SIGN_IN_CODE } from './accounts';
export { MemoryServer } from './memoryServer';
