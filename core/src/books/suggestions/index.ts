export {
  acceptSuggestions,
  reviewGroups,
  suggestedBusinessPct,
  suggestionsByRow,
  type ReviewGroup,
} from './groups';
export { REVIEW_STEPS, type ReviewStep } from './proposal';
export * from './answers';
export { searchGroups } from './search';
