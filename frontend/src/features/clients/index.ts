export { clientOptions } from './client-options';
export { ClientPicker } from './components/ClientPicker';
export { ClientSheet } from './components/ClientSheet';
export { useGiveToClient } from './hooks/use-give-to-client';
