export { type FreshFix, useFreshFix } from './useFreshFix';
export { watchLiveFixes } from './watchLiveFixes';
