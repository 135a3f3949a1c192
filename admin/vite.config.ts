import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  // The server's content security policy takes no fonts from data: addresses.
  build: { assetsInlineLimit: 0 },
});
