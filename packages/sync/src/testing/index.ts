export { ManualClock } from './ManualClock';
export { MemoryStorage } from './MemoryStorage';
export { MemoryServer } from './server/MemoryServer';
export { StandIn } from './StandIn';
export { PASSWORD, SERVER_URL, startFamily, TestPhone, type FamilyOptions } from './startFamily';
export { tabChannels } from './tabChannels';
export { adapterFor, type WireRequest } from './wire';
export { sequentialIds } from './sequentialIds';
