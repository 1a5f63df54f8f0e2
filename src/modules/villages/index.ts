export * from './VillagePicker';
export * from './villageService';
