import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './services/database/schema/index.ts',
  out: './services/database/migrations',
  casing: 'snake_case',
});
