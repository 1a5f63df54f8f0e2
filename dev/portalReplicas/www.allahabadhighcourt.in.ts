export { handleHighCourtRequest as handleRequest } from './base/pages';
