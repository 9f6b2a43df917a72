export { answerQuestion, joinRows, linkOf, linksFor, partRow } from './answers';
export * from './drafts';
export * from './edit';
