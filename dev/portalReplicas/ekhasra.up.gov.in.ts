export { handleApiRequest as handleRequest } from './staff/handleApiRequest';
