export { openAddress as openWebLink } from './open-address';
