export { useCodeRequest, type SentCode } from './hooks/use-code-request';
