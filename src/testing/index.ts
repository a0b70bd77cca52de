export { buildProject } from './factories';
export { fakeSocket } from './fakeSocket';
export { createMemoryStore } from './memoryServices';
export { buildUser, renderScreen } from './renderScreen';
export {
  createPage,
  StubFailure,
  type StubRequest,
  type StubRoutes,
} from './stubServer';
