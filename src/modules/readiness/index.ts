export { ReadinessSection, ReadinessSheet } from './ReadinessViews';
