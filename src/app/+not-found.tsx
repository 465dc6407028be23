export { default } from './start';
