import { version } from '@/package.json';

/** The name and id tell a stranger nothing about what the app is for. */
export const APP = { name: 'Porch', id: 'app.porch.notebook', version } as const;
