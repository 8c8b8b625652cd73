import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // Without this, MathJax reads its version with eval, which the content security policy forbids.
  define: { PACKAGE_VERSION: JSON.stringify('3') },
  build: {
    emptyOutDir: true,
    // The content security policy allows no font from a data: URL.
    assetsInlineLimit: 0,
    // The largest chunk is MathJax, which loads with the first formula.
    chunkSizeWarningLimit: 2000,
  },
});
