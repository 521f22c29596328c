import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { alias: { '@': join(import.meta.dirname, 'src') } },
  build: {
    chunkSizeWarningLimit: 800,
    rolldownOptions: { input: ['index.html', 'store.html', 'demo.html'] },
  },
});
