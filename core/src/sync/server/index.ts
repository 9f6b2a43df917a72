export { deviceName } from './admit';
export { applyPush, settle } from './apply-push';
export * from './open-books';
export * from './stand-in-server';
