import type { notifications as source } from '../es/notifications';

export const notifications: typeof source = {};
