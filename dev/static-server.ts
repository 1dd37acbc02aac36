import { serveWebExport } from './serve-web-export';

// Usage: static-server.ts <directory> <port>
const [directory = '', port] = process.argv.slice(2);

void serveWebExport(directory, Number(port));
