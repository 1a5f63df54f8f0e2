import { hasRestrictiveBatteryManager } from '../services/batteryManagers';

it.each(['Xiaomi', 'OPPO', 'vivo', 'samsung'])('needs battery guidance on %s', manufacturer => {
  expect(hasRestrictiveBatteryManager(manufacturer)).toBe(true);
});

it.each(['Google', 'motorola', 'Apple'])('needs none on %s', manufacturer => {
  expect(hasRestrictiveBatteryManager(manufacturer)).toBe(false);
});
